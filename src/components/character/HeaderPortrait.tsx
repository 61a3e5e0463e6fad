import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/design/tokens';
import { useActiveCharacter } from '@/hooks/roster';
import { Portrait } from '../game';
import { CharacterSwitcher } from '../shell';
import { Icon, useLayout } from '../ui';

/** The portrait doubles as the switcher, so that one tab can be read across many characters. */
export function HeaderPortrait({ characterId }: { characterId: number }) {
  const [, setActiveId] = useActiveCharacter();
  const { isCompact } = useLayout();
  return (
    <CharacterSwitcher value={characterId} onChange={setActiveId} testID="character-switcher">
      <View>
        <Portrait id={characterId} size={isCompact ? 'md' : 'lg'} isActive />
        <View style={styles.hint}>
          <Icon name="chevron-down" size="xs" tone="plain" />
        </View>
      </View>
    </CharacterSwitcher>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    borderRadius: radius.round,
    backgroundColor: palette.selection,
  },
});
