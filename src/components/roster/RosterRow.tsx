import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '@/design/tokens';
import type { RosterCharacter } from '@/features/roster/character';
import type { OwnedStatus } from '@/features/sync/sectionStatus';
import { t } from '@/i18n';
import { Card, Tappable } from '../ui';
import { CharacterSummary, type CharacterSummaryProps } from './CharacterSummary';
import { SwipeToRemove } from './SwipeToRemove';
import { SyncTrouble } from './SyncTrouble';

interface RosterRowProps extends CharacterSummaryProps {
  failure: OwnedStatus | undefined;
  onOpen(characterId: number): void;
  onRemove(character: RosterCharacter): void;
}

const SPOKEN_ACTIONS = [{ name: 'remove', label: t('common.remove') }];

export const RosterRow = memo(function RosterRow({
  failure,
  onOpen,
  onRemove,
  ...summary
}: RosterRowProps) {
  const { character, isActive } = summary;
  const remove = () => onRemove(character);
  return (
    <SwipeToRemove id={character.id} name={character.name} onRemove={remove}>
      {(isSwiped) => (
        <Card isFlush variant={isActive ? 'selected' : 'plain'} testID="roster-row">
          <Tappable
            onPress={() => {
              if (!isSwiped) onOpen(character.id);
            }}
            accessibilityState={{ selected: isActive }}
            accessibilityActions={SPOKEN_ACTIONS}
            onAccessibilityAction={remove}
            style={styles.face}
            pressedStyle={styles.pressed}>
            <CharacterSummary {...summary} />
          </Tappable>
          <SyncTrouble character={character} failure={failure} />
        </Card>
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  face: {
    justifyContent: 'center',
    minHeight: 68,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: palette.cardPressed },
});
