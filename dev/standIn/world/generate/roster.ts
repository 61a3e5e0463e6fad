import { sortBy, sumBy } from 'es-toolkit';
import { CAST } from './cast';
import { MAX_COLONIES } from './colonies';
import { times } from './context';
import { MAX_JOBS } from './jobs';
import { inventedName, STRANGERS } from './parties';
import type { Amounts, Profile } from './profile';
import { nth, type Random } from './random';

const PILOTS_PER_ACCOUNT = 3;

const MOST_PER_PILOT: Amounts = {
  assets: Infinity,
  journalRows: Infinity,
  killmails: Infinity,
  colonies: MAX_COLONIES,
  jobs: MAX_JOBS,
};

const cast: Profile[] = Object.values(CAST);
const omegas = cast.filter((profile) => !profile.isAlpha);

/** A pilot beyond the cast, who takes after one of them. */
function extra(random: Random, index: number): Profile {
  const model = nth(omegas, index);
  const { training } = model;
  return {
    ...model,
    id: CAST.veteran.id + cast.length + index,
    name: inventedName(STRANGERS.length + index),
    account: `Alts ${Math.floor(index / PILOTS_PER_ACCOUNT) + 1}`,
    blurb: `Takes after ${model.name}`,
    skillPoints: model.skillPoints * random.between(0.5, 1),
    wallet: model.wallet * random.between(0.1, 0.8),
    training: training && { ...training, endsIn: training.endsIn * random.between(0.9, 2) },
    isDirector: false,
  };
}

/** Splits a total in proportion to what each usually has. What one cannot hold goes to the rest. */
function shareOut(profiles: Profile[], kind: keyof Amounts, total: number) {
  const claims = profiles.map(({ amounts }) => ({
    amounts,
    weight: (amounts[kind] ?? 0) * 100 + 1,
  }));
  let left = total;
  let weightLeft = sumBy(claims, (claim) => claim.weight);
  for (const { amounts, weight } of sortBy(claims, [(claim) => -claim.weight])) {
    const share = Math.min(MOST_PER_PILOT[kind], Math.ceil((left * weight) / weightLeft));
    amounts[kind] = share;
    left -= share;
    weightLeft -= weight;
  }
  if (left > 0) {
    throw new RangeError(`${profiles.length} pilots can have at most ${total - left} ${kind}.`);
  }
}

export function generateProfiles(random: Random, count: number, totals: Partial<Amounts>) {
  const profiles = times(count, (index): Profile => {
    const profile = cast[index] ?? extra(random, index - cast.length);
    return { ...profile, amounts: { ...profile.amounts } };
  });
  for (const kind of Object.keys(MOST_PER_PILOT) as (keyof Amounts)[]) {
    const total = totals[kind];
    if (total !== undefined) shareOut(profiles, kind, total);
  }
  return profiles;
}
