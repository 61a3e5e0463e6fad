import { DAY } from '@/features/time';
import { aPilot } from '../builders';
import { esiTime } from '../esiTime';
import type { Pilot } from '../types';
import { generateAssets } from './assets';
import { generateClones } from './clones';
import { generateColonies } from './colonies';
import type { Context } from './context';
import { generateJobs } from './jobs';
import { generateMining } from './mining';
import { generateOrders } from './orders';
import type { Profile } from './profile';
import { generateQueue } from './queue';
import { generateSheet, skillsBody } from './skills';

const POINTS_PER_DAY = 36_000;

/** All that is the pilot's alone. Wallets, contracts and killmails involve others, and come later. */
export function generatePilot(context: Context, profile: Profile): Pilot {
  const { now, random } = context;
  const { id, name, account, blurb, corporationId } = profile;
  const { attributes, implants, clones } = generateClones(context, profile);
  const spareImplants = clones.jump_clones.flatMap((clone) => clone.implants);
  const sheet = generateSheet(context, profile, [...implants, ...spareImplants]);
  const skillqueue = generateQueue(context, profile, attributes, sheet);
  const daysOld = profile.skillPoints / POINTS_PER_DAY + random.between(520, 900);

  return aPilot({
    id,
    name,
    account,
    blurb,
    corporationId,
    birthday: esiTime(now - daysOld * DAY),
    securityStatus: random.int(0, 500) / 100,
    roles: profile.isDirector ? ['Director'] : [],
    attributes,
    implants,
    clones,
    skillqueue,
    skills: skillsBody(context, profile, sheet),
    jobs: generateJobs(context, profile),
    mining: generateMining(context, profile),
    ...generateAssets(context, profile),
    ...generateOrders(context, profile),
    ...generateColonies(context, profile),
  });
}
