import { DAY, gameDay } from '@/features/time';
import type { MiningEntry } from '../types';
import { systemNamed } from './catalogue';
import { quantityWorth, times, type Context } from './context';
import { GOODS } from './goods';
import type { Profile } from './profile';

const LEDGER_DAYS = 30;
const BELTS = ['Kamio', 'Ikao', 'Stacmon'].map((name) => systemNamed(name).id);

export function generateMining(context: Context, { career, home }: Profile): MiningEntry[] {
  const { now, random } = context;
  const { minedPerDay } = career;
  if (!minedPerDay) return [];

  return times(LEDGER_DAYS, (daysAgo) => {
    if (daysAgo > 0 && random.chance(0.25)) return [];
    const systemId = random.chance(0.6) ? home.systemId : random.pick(BELTS);
    const ores = random.sample(GOODS.ores, random.int(1, 3));
    return ores.map((typeId) => ({
      date: gameDay(now - daysAgo * DAY),
      solar_system_id: systemId,
      type_id: typeId,
      quantity: quantityWorth(context, typeId, random.around(minedPerDay / ores.length, 2)),
    }));
  }).flat();
}
