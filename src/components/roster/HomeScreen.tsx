import { useLocalSearchParams } from 'expo-router';
import { useActiveCharacter } from '@/hooks/roster';
import { CharacterScreen } from '../character/CharacterScreen';
import { OVERVIEW_TAB, tabNamed } from '../character/tabs';
import { Split } from '../shell';
import { RosterScreen } from './RosterScreen';

/** The roster, with the active character beside it where there is room. */
export function HomeScreen() {
  const [active] = useActiveCharacter();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <Split
      alone="list"
      list={<RosterScreen />}
      detail={active && <CharacterScreen character={active} tab={tabNamed(tab) ?? OVERVIEW_TAB} />}
    />
  );
}
