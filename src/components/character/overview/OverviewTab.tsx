import { StyleSheet, View } from 'react-native';
import { space } from '@/design/tokens';
import type { RosterCharacter } from '@/features/roster/character';
import { useCharacterSheet } from '@/hooks/character';
import { t } from '@/i18n';
import { CharacterAlerts } from '../../accounts/CharacterAlerts';
import { RemoveCharacterDialog } from '../../roster/RemoveCharacterDialog';
import { ReadState } from '../../shell';
import { Afterwards, Button, ScrollPage, useDisclosure } from '../../ui';
import { AttributesCard } from './AttributesCard';
import { CloneRows } from './CloneRows';
import { ImplantRows } from './ImplantRows';
import { PilotRows } from './PilotRows';
import { SyncRows } from './SyncRows';
import { TrainingCard } from './TrainingCard';
import { WealthCard } from './WealthCard';

export function OverviewTab({ character }: { character: RosterCharacter }) {
  const read = useCharacterSheet(character.id);
  const [removal, askToRemove] = useDisclosure();
  const sheet = read.data;
  return (
    <ScrollPage testID="character-overview">
      <WealthCard characterId={character.id} />
      <TrainingCard character={character} />
      {sheet ? (
        <>
          <PilotRows character={character} sheet={sheet} />
          {sheet.attributes && <AttributesCard attributes={sheet.attributes} />}
          <Afterwards>
            <ImplantRows characterId={character.id} implants={sheet.implants} />
            <CloneRows character={character} sheet={sheet} />
            <CharacterAlerts characterId={character.id} />
            <SyncRows character={character} />
          </Afterwards>
        </>
      ) : (
        <ReadState read={read} />
      )}
      <View style={styles.apart}>
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('roster.remove.action', { name: character.name })}
          onPress={askToRemove}
        />
      </View>
      {removal.isOpen && <RemoveCharacterDialog character={character} onClose={removal.onClose} />}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.xl } });
