import { getStringAsync } from 'expo-clipboard';
import type { ImportSource } from '@/hooks/planImport';
import { t } from '@/i18n';
import { Button, HStack, IconButton, ListRow, RowGroup, showToast, TextField } from '../ui';

/** The box to paste into, or the file that was picked in its place. */
export function SourceField({ source }: { source: ImportSource }) {
  const { text, setText, fileName, dropFile } = source;
  const pickFile = () => source.pickFile().catch(() => showToast(t('common.actionFailed'), 'bad'));

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (copied) setText(copied);
    else showToast(t('planImport.nothingToPaste'), 'attention');
  }

  if (fileName !== undefined) {
    const label = t('planImport.dropFile', { name: fileName });
    return (
      <>
        <RowGroup>
          <ListRow
            icon="file-document-outline"
            title={fileName}
            controls={<IconButton variant="bare" icon="close" label={label} onPress={dropFile} />}
          />
        </RowGroup>
        <Button icon="folder-open-outline" label={t('planImport.otherFile')} onPress={pickFile} />
      </>
    );
  }
  return (
    <>
      <TextField
        multiline
        label={t('planImport.box')}
        placeholder={t('planImport.example')}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <HStack align="stretch">
        {text ? (
          <Button fills icon="close" label={t('common.clear')} onPress={() => setText('')} />
        ) : (
          <Button fills icon="content-paste" label={t('planImport.paste')} onPress={paste} />
        )}
        <Button
          fills
          icon="folder-open-outline"
          label={t('planImport.chooseFile')}
          onPress={pickFile}
        />
      </HStack>
    </>
  );
}
