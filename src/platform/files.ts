import { once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from './ports';
import { systemSheetClosed } from './systemSheet';

/** Where expo-document-picker puts its copies. */
const PICKED = 'DocumentPicker';
const SHARED = 'Shared';

/** Deletes the copies that picking and sharing had to leave behind. */
export async function discardFileCopies() {
  for (const name of [PICKED, SHARED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const files: Files = {
  async pick() {
    await discardFileCopies();
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const picked = assets?.[0];
    if (!picked) return null;
    await systemSheetClosed();
    const copy = new File(picked.uri);
    return {
      name: picked.name,
      size: copy.size,
      read: once(() => copy.bytes().finally(discardFileCopies)),
    };
  },

  async share({ name, mimeType }, fill) {
    await discardFileCopies();
    const file = new File(Paths.cache, SHARED, name);
    try {
      file.create({ intermediates: true });
      const handle = file.open();
      await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      await discardFileCopies();
      throw error;
    }
    // Android's sheet can close before the chosen app has read the file.
    if (Platform.OS === 'ios') await discardFileCopies();
  },

  async clearCaches() {
    await Promise.all([discardFileCopies(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
