import { addFlownShip, listBehindTheirPilot } from '@/db/assets/flownShip';
import { forgetNamesOfGoneItems } from '@/db/assets/ownNames';
import { appraise, listAppraisedOnOldPrices, takeStock } from '@/db/assets/totals';
import { choreOf } from '../../section';

/** Keeps stored assets in step with what changes between lists, an owner at a time. */
export const assetUpkeep = choreOf({
  id: 'assetUpkeep',
  label: 'assets.sections.upkeep',
  tier: 'details',
  calls: [],
  // An inventory may have been out of sight when one of the others changed.
  watches: ['priceList', 'flownShips', 'locations', 'inventories'],
  async run(job) {
    for (const { id, ownerId } of await listBehindTheirPilot(job.db)) {
      await job.write(async (tx) => {
        await addFlownShip(tx, id);
        await forgetNamesOfGoneItems(tx, ownerId);
        await takeStock(tx, id);
        await appraise(tx, id);
      });
    }
    for (const { id } of await listAppraisedOnOldPrices(job.db)) {
      await job.write((tx) => appraise(tx, id));
    }
  },
});
