import { readTrainingAids } from '@/db/coaching';
import { markFarm, readFarmIds } from '@/db/skillFarms';
import { TYPE } from '@/features/gameData/ids';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot } from '~/dev/standIn/world/builders';
import { idOf } from '~/dev/standIn/world/generate/catalogue';
import { launch } from '../support/launch';

test('advice rests on the implants plugged in, and on market prices', async () => {
  const pilot = aPilot({
    implants: ['Ocular Filter - Standard', 'Neural Boost - Basic'].map(idOf),
  });
  const prices = [{ type_id: TYPE.largeSkillInjector, average_price: 900e6 }];
  const { db } = await launch({ pilots: [pilot], prices });
  const aids = await readTrainingAids(db, pilot.id);
  expect(aids.implants).toEqual({ perception: 4, willpower: 3 });
  expect(aids.prices).toEqual({ large: 900e6 });
});

test('a farm stays marked until it is unmarked or its character is removed', async () => {
  const pilots = [aPilot(), aPilot(), aPilot()];
  const app = await launch({ pilots });
  for (const { id } of pilots) await markFarm(app.db, id, true);
  await markFarm(app.db, pilots[0].id, false);
  await removeCharacter(app.core, pilots[1].id);
  await app.restart();
  expect(await readFarmIds(app.db)).toEqual([pilots[2].id]);
});
