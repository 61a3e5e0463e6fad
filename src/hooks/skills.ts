import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { readSkills } from '@/db/skills/catalogue';
import { chooseClone, readSkillSheets } from '@/db/skills/sheets';
import type { OwnerIds } from '@/features/owners';
import { catalogueOf, type SkillCatalogue } from '@/features/skills/catalogue';
import { rankRoster, type RankedCharacter } from '@/features/skills/readiness';
import { skillIdsOf, type Steps } from '@/features/skills/steps';
import { traineeOf, type RosterTrainee } from '@/features/skills/trainee';
import { MINUTE } from '@/features/time';
import { derivedRead } from './derivedRead';
import { useRoster } from './roster';
import { useNow } from './useNow';
import { useRead, type Read } from './useRead';
import { useWrite } from './useWrite';

export function useSkillCatalogue(): Read<SkillCatalogue> {
  const skills = useRead(readSkills);
  const catalogue = useMemo(() => skills.data && catalogueOf(skills.data), [skills.data]);
  return derivedRead(catalogue, skills);
}

/** In the roster's order, less those whose skills have not synced. For many, name the skills. */
export function useTrainees(
  characterIds: OwnerIds,
  skillIds?: readonly number[]
): Read<RosterTrainee[]> {
  const roster = useRoster();
  const now = useNow(MINUTE);
  const catalogueRead = useSkillCatalogue();
  const sheets = useRead(readSkillSheets, characterIds, skillIds);
  const catalogue = catalogueRead.data;
  const trainees = useMemo(() => {
    // An earlier answer of nobody would pass for skills that have not synced.
    if (!sheets.data || !catalogue || (sheets.isOutdated && !sheets.data.length)) return undefined;
    const sheetsById = keyBy(sheets.data, ({ characterId }) => characterId);
    return roster.flatMap(({ id, queue }) => {
      const sheet = sheetsById[id];
      return sheet ? [traineeOf(sheet, queue, catalogue, now)] : [];
    });
  }, [catalogue, now, roster, sheets.data, sheets.isOutdated]);
  return derivedRead(trainees, sheets, catalogueRead);
}

/** Null without a character, and until that character's skills have synced. */
export function useTrainee(characterId: number | undefined): Read<RosterTrainee | null> {
  const trainees = useTrainees(characterId === undefined ? [] : [characterId]);
  return derivedRead(trainees.data && (trainees.data[0] ?? null), trainees);
}

/** The roster by time left to train the steps, which must keep their identity between renders. */
export function useRanking(steps: Steps, catalogue: SkillCatalogue): Read<RankedCharacter[]> {
  const read = useTrainees(null, skillIdsOf(steps));
  // An outdated answer holds other skills, by which nobody would seem to have these.
  const trainees = read.isOutdated ? undefined : read.data;
  const ranking = useMemo(
    () => trainees && rankRoster(steps, trainees, catalogue),
    [catalogue, steps, trainees]
  );
  return derivedRead(ranking, read);
}

export const useChooseClone = () => useWrite(chooseClone);
