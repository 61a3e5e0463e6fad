import { groupBy, sortBy } from 'es-toolkit';
import { listJobs, listSlotUse, tallyJobs, type JobFilter } from '@/db/industry';
import { readReportedSkills } from '@/db/training';
import { jobTotalsOf } from '@/features/industry/jobs';
import {
  JOB_SKILL_IDS,
  jobSlotsOf,
  sumSlots,
  type CharacterSlots,
} from '@/features/industry/slots';
import type { OwnerIds } from '@/features/owners';
import { DAY } from '@/features/time';
import { withFinishedLevels } from '@/features/training/heldSkills';
import { derivedRead } from './derivedRead';
import { useRoster } from './roster';
import { useGrowingRead, useRead, type Read } from './useRead';

export const useJobs = (filter: JobFilter) => useGrowingRead(listJobs, filter);

export function useJobTotals(ownerIds: OwnerIds, now: number) {
  // A day ahead, so that yesterday's answer is still right while today's is being read.
  const endOfTomorrow = now - (now % DAY) + 2 * DAY;
  const { data: tallies } = useRead(tallyJobs, ownerIds, endOfTomorrow);
  return tallies && jobTotalsOf(tallies, now);
}

/** The character with the most slots first. */
export function useJobSlots(ownerIds: OwnerIds, now: number): Read<CharacterSlots[]> {
  const roster = useRoster();
  const use = useRead(listSlotUse);
  const skills = useRead(readReportedSkills, null, JOB_SKILL_IDS);
  const reads = [use, skills];
  if (!use.data || !skills.data) return derivedRead<never>(undefined, ...reads);

  const useBy = groupBy(use.data, ({ installerId }) => installerId);
  const characters = roster
    .filter(({ id }) => ownerIds?.includes(id) ?? true)
    .map(({ id, name, queue }) => {
      const held = withFinishedLevels(skills.data?.[id] ?? [], queue, now);
      return { characterId: id, name, slots: jobSlotsOf(held, useBy[id] ?? []) };
    });
  return derivedRead(sortBy(characters, [(each) => -sumSlots([each]).total]), ...reads);
}
