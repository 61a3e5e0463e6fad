import { addFlownShip, listBehindTheirPilot } from '@/db/assets/flownShip';
import { appraise, listAppraisedOnOldPrices } from '@/db/assets/totals';
import { choreOf } from '../../section';

/** Keeps stored assets in step with what changes between lists, an owner at a time. */
export const assetUpkeep = choreOf({
  id: 'assetUpkeep',
  label: 'assets.sections.upkeep',
  tier: 'details',
  calls: [],
  watches: ['priceList', 'flownShips', 'locations'],
  async run(job) {
    for (const { id } of await listBehindTheirPilot(job.db)) {
      await job.write(async (tx) => {
        await addFlownShip(tx, id);
        await appraise(tx, id);
      });
    }
    for (const { id } of await listAppraisedOnOldPrices(job.db)) {
      await job.write((tx) => appraise(tx, id));
    }
  },
});
