import { DAY, HOUR } from '@/features/time';
import type { Attribute } from '@/features/training/attributes';
import { esiTime } from '../esiTime';
import type { CloneLocation, Pilot } from '../types';
import { idOf } from './catalogue';
import type { Context } from './context';
import { isStructure, STATION, STRUCTURE, type Place } from './places';
import type { Profile } from './profile';

const LEARNING_IMPLANTS = [
  'Ocular Filter',
  'Memory Augmentation',
  'Neural Boost',
  'Cybernetic Subprocessor',
  'Social Adaptation Chip',
];

const GRADES = [
  { name: 'Improved', bonus: 5, fromPoints: 60e6 },
  { name: 'Standard', bonus: 4, fromPoints: 15e6 },
  { name: 'Basic', bonus: 3, fromPoints: 5e6 },
];

export const learningSet = (grade: string) =>
  LEARNING_IMPLANTS.map((implant) => idOf(`${implant} - ${grade}`));

const SNAKES = ['Alpha', 'Beta', 'Gamma', 'Delta', 'Epsilon', 'Omega'].map((part) =>
  idOf(`Mid-grade Snake ${part}`)
);

const JUMP_CLONES = [
  { place: STATION.jita, implants: [] },
  { place: STRUCTURE.refinery, implants: learningSet('Basic'), name: 'Cheap and cheerful' },
  { place: STATION.poitot, implants: SNAKES, name: 'Snakes' },
];
const POINTS_PER_JUMP_CLONE = 25e6;

const locationOf = (place: Place): CloneLocation => ({
  location_id: place.id,
  location_type: isStructure(place) ? 'structure' : 'station',
});

export function generateClones(
  { now, random, nextId }: Context,
  { career, home, skillPoints }: Profile
): Pick<Pilot, 'attributes' | 'implants' | 'clones'> {
  const grade = GRADES.find(({ fromPoints }) => skillPoints >= fromPoints);
  const score = (attribute: Attribute) =>
    ([27, 21][career.remap.indexOf(attribute)] ?? 17) + (grade?.bonus ?? 0);
  const remappedAt = now - random.between(60, 500) * DAY;
  const jumpClones = JUMP_CLONES.slice(0, Math.floor(skillPoints / POINTS_PER_JUMP_CLONE));

  return {
    implants: grade ? learningSet(grade.name) : [],
    attributes: {
      charisma: score('charisma'),
      intelligence: score('intelligence'),
      memory: score('memory'),
      perception: score('perception'),
      willpower: score('willpower'),
      bonus_remaps: random.int(0, 2),
      last_remap_date: esiTime(remappedAt),
      accrued_remap_cooldown_date: esiTime(remappedAt + 365 * DAY),
    },
    clones: {
      home_location: locationOf(home),
      jump_clones: jumpClones.map(({ place, implants, name }) => ({
        jump_clone_id: nextId('clone'),
        ...locationOf(place),
        implants: [...implants],
        ...(name && { name }),
      })),
      ...(jumpClones.length > 0 && {
        last_clone_jump_date: esiTime(now - random.around(30 * HOUR, 8)),
      }),
    },
  };
}
