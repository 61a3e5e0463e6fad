import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/design/tokens';
import { corporationLabel } from '@/features/character/wording';
import type { RosterCharacter } from '@/features/roster/character';
import { OwnerScopeContext } from '@/hooks/ownerScope';
import { SyncTrouble } from '../roster/SyncTrouble';
import { Screen } from '../shell';
import { Card, Tabs, useLayout } from '../ui';
import { HeaderPortrait } from './HeaderPortrait';
import { CHARACTER_TABS, type CharacterTab } from './tabs';
import { Whereabouts } from './Whereabouts';

export interface CharacterScreenProps {
  character: RosterCharacter;
  tab: CharacterTab;
}

const TAB_OPTIONS = CHARACTER_TABS.map(({ name, label }) => ({ value: name, label }));

export function CharacterScreen({ character, tab }: CharacterScreenProps) {
  const { id, name, isSignedOut, corporationTicker } = character;
  const { isCompact, isShort } = useLayout();
  const scope = useMemo(() => ({ ownerIds: [id] }), [id]);
  return (
    <Screen
      title={name}
      subtitle={isCompact ? (corporationTicker ?? undefined) : corporationLabel(character)}
      parent="/"
      leading={<HeaderPortrait characterId={id} />}
      sectionIds={tab.sectionIds}
      ownerIds={scope.ownerIds}
      testID="character-screen">
      {!isShort && <Whereabouts characterId={id} />}
      {isSignedOut === 1 && (
        <Card isFlush variant="attention" style={styles.trouble}>
          <SyncTrouble character={character} />
        </Card>
      )}
      <Tabs
        options={TAB_OPTIONS}
        value={tab.name}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
      <OwnerScopeContext value={scope}>
        <tab.Component key={id} character={character} />
      </OwnerScopeContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trouble: { marginHorizontal: space.gutter, marginTop: space.sm },
});
