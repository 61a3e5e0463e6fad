import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRouteAsActiveCharacter } from '@/hooks/character';
import { useRoster } from '@/hooks/roster';
import { RosterScreen } from '../roster/RosterScreen';
import { goTo, NotFoundScreen, Split } from '../shell';
import { CharacterScreen, type CharacterScreenProps } from './CharacterScreen';
import { tabNamed } from './tabs';

const returnToRoster = () => goTo('/');

function RemovedCharacter() {
  useFocusEffect(returnToRoster);
  return null;
}

function OpenCharacter(props: CharacterScreenProps) {
  useRouteAsActiveCharacter(props.character.id);
  return <Split alone="detail" list={<RosterScreen />} detail={<CharacterScreen {...props} />} />;
}

export function CharacterRoute() {
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const character = useRoster().find(({ id }) => id === Number(params.id));
  const tab = tabNamed(params.tab);
  const [wasOnRoster] = useState(character !== undefined);

  if (character && tab) return <OpenCharacter character={character} tab={tab} />;
  return wasOnRoster && !character ? <RemovedCharacter /> : <NotFoundScreen />;
}
