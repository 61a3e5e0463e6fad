import type { ItemType } from '../types';
import { idOf, typeNamed } from './catalogue';

/** Invented, with ids that no edition of the bundle will have. */
export const NEW_SHIP = { id: 990_001, name: 'Peregrine' };
export const NEW_SKILL = { id: 990_002, name: 'Pathfinder Frigates' };

const dogma = (values: Record<number, number>) =>
  Object.entries(values).map(([id, value]) => ({ attribute_id: Number(id), value }));

/** How the game has moved on since the bundle: a new hull, its skill, and a changed Retriever. */
export function generateNewTypes(): ItemType[] {
  const command = typeNamed('Spaceship Command');
  const retriever = typeNamed('Retriever');
  return [
    {
      type_id: NEW_SKILL.id,
      name: NEW_SKILL.name,
      group_id: command.groupId,
      published: true,
      volume: 0.01,
      // Rank 4, perception and willpower, after Spaceship Command III.
      dogma_attributes: dogma({ 275: 4, 180: 167, 181: 168, 182: command.id, 277: 3 }),
    },
    {
      type_id: NEW_SHIP.id,
      name: NEW_SHIP.name,
      group_id: typeNamed('Rifter').groupId,
      published: true,
      volume: 21_500,
      // The new skill at I, and Astrometrics III.
      dogma_attributes: dogma({ 182: NEW_SKILL.id, 277: 1, 183: idOf('Astrometrics'), 278: 3 }),
    },
    {
      type_id: retriever.id,
      name: retriever.name,
      group_id: retriever.groupId,
      published: true,
      volume: retriever.volume ?? 0,
      // Mining Barge II, where the bundle has I.
      dogma_attributes: dogma({ 182: idOf('Mining Barge'), 277: 2 }),
    },
  ];
}
