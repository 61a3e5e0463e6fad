import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '@/platform/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const WALLET = { name: 'wallet.csv', mimeType: 'text/csv' };
const sharedCopy = () => new File(Paths.cache, 'Shared', WALLET.name);

beforeEach(() => jest.clearAllMocks());

test('closing the picker picks nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await files.pick()).toBeNull();
});

test("a picked file's copy is deleted once it has been read", async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'c0ffee.txt');
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    copy.create({ intermediates: true });
    copy.write(Uint8Array.of(1, 2, 3));
    return { canceled: false, assets: [{ name: 'plan.txt', uri: copy.uri }] };
  });
  const picked = await files.pick();

  expect(picked).toMatchObject({ name: 'plan.txt', size: 3 });
  expect([...(await picked.read())]).toEqual([1, 2, 3]);
  expect(copy.exists).toBe(false);
});

test('a file is shared whole, and stays only where the receiver may still need it', async () => {
  let received;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    received = [...(await new File(uri).bytes())];
  });
  await files.share(WALLET, async (write) => {
    write(Uint8Array.of(1, 2));
    write(Uint8Array.of(3));
  });

  expect(received).toEqual([1, 2, 3]);
  expect(sharedCopy().exists).toBe(Platform.OS === 'android');
});

test('a file that could not be finished is neither shared nor kept', async () => {
  const sharing = files.share(WALLET, async (write) => {
    write(Uint8Array.of(1));
    throw new Error('The disk is full.');
  });

  await expect(sharing).rejects.toThrow('The disk is full.');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(sharedCopy().exists).toBe(false);
});

test('clearing the caches leaves no copy and no image', async () => {
  await files.share(WALLET, async (write) => write(Uint8Array.of(1)));
  await files.clearCaches();

  expect(sharedCopy().exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
