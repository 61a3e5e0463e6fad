import { z } from 'zod';
import { replaceRows } from '@/db/bulk';
import { PERSONAL_DIVISION } from '@/features/owners';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const personal = z.number().transform((balance) => [{ division: PERSONAL_DIVISION, balance }]);
const byDivision = z.array(z.object({ division: z.number(), balance: z.number() })).min(1);

export const balances = sectionOf({
  id: 'balances',
  label: 'sync.sections.balances',
  tier: 'roster',
  routes: {
    character: {
      path: '/characters/{character_id}/wallet',
      scope: 'esi-wallet.read_character_wallet.v1',
      cacheSeconds: 120,
    },
    corporation: {
      path: '/corporations/{corporation_id}/wallets',
      scope: 'esi-wallet.read_corporation_wallets.v1',
      cacheSeconds: 300,
    },
  },
  reply: single(z.union([personal, byDivision])),
  store: (tx, wallets, { owner }) =>
    replaceRows(tx, 'walletBalances', { ownerId: owner.id }, wallets),
});
