import { sortBy, sumBy } from 'es-toolkit';
import { totalSpOf, type RosterCharacter } from '../roster/character';
import type { QueuedSkill } from '../training/heldSkills';
import { isFinished, levelProgress, timeLeftIn } from '../training/queue';
import { skillPointsAt } from '../training/skillPoints';

export const SP_AN_EXTRACTION = 500_000;
export const SP_NEVER_EXTRACTED = 5_000_000;

/** The points that an unfinished entry has gained since the game's last report, and has to go. */
function pointsIn(entry: QueuedSkill, now: number) {
  const levelStartSp = entry.levelStartSp ?? skillPointsAt(entry.rank ?? 0, entry.level - 1);
  const levelEndSp = entry.levelEndSp ?? skillPointsAt(entry.rank ?? 0, entry.level);
  const counted = Math.max(levelStartSp, entry.reportedSp ?? 0);
  const trainingStartSp = entry.trainingStartSp ?? counted;
  const progress = levelProgress({ ...entry, levelStartSp, levelEndSp, trainingStartSp }, now);
  const held = Math.max(counted, Math.round(levelStartSp + progress * (levelEndSp - levelStartSp)));
  return { gained: held - counted, left: Math.max(0, levelEndSp - held) };
}

const unfinished = ({ queue }: RosterCharacter, now: number) =>
  queue.filter((entry) => !isFinished(entry, now));

/** Points in skills at this moment, the level in training included. Null until skills sync. */
export function trainedSpOf(character: RosterCharacter, now: number): number | null {
  const total = totalSpOf(character, now);
  const gained = sumBy(unfinished(character, now), (entry) => pointsIn(entry, now).gained);
  return total === null ? null : total + gained;
}

export interface Harvest {
  /** Extractions that can be made now. */
  ready: number;
  spToNext: number;
  /** Null where the queue is stopped, or ends too soon. */
  nextAt: number | null;
}

function whenGained(sp: number, character: RosterCharacter, now: number) {
  let wanted = sp;
  for (const entry of unfinished(character, now)) {
    if (entry.endsAt === null) break;
    const { left } = pointsIn(entry, now);
    if (wanted <= left) {
      return Math.round(entry.endsAt - (timeLeftIn(entry, now) ?? 0) * (1 - wanted / left));
    }
    wanted -= left;
  }
  return null;
}

/** Null until the character's skills have synced. Unallocated points cannot be extracted. */
export function harvestOf(character: RosterCharacter, now: number): Harvest | null {
  const sp = trainedSpOf(character, now);
  if (sp === null) return null;
  const ready = Math.max(0, Math.floor((sp - SP_NEVER_EXTRACTED) / SP_AN_EXTRACTION));
  const spToNext = SP_NEVER_EXTRACTED + (ready + 1) * SP_AN_EXTRACTION - sp;
  return { ready, spToNext, nextAt: whenGained(spToNext, character, now) };
}

export interface Farm {
  character: RosterCharacter;
  harvest: Harvest | null;
}

/** The farms with most to extract first, then by their next extraction; and their totals. */
export function surveyFarms(characters: readonly RosterCharacter[], now: number) {
  const farms = characters.map((character) => ({ character, harvest: harvestOf(character, now) }));
  const readyIn = ({ harvest }: Farm) => harvest?.ready ?? 0;
  const nextIn = ({ harvest }: Farm) => harvest?.nextAt ?? Infinity;
  const soonest = Math.min(...farms.map(nextIn));
  return {
    farms: sortBy(farms, [(farm) => -readyIn(farm), nextIn]),
    ready: sumBy(farms, readyIn),
    nextAt: Number.isFinite(soonest) ? soonest : null,
  };
}
