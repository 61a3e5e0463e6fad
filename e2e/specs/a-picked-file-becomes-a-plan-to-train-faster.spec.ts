import { gzipSync } from 'node:zlib';
import { TYPE } from '@/features/gameData/ids';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { planAdvice } from '../screens/coaching';
import { importScreen } from '../screens/planImport';
import { expect, test } from '../support/fixtures';

const GUNNERY = '<plan><entry skillID="3300" skill="Gunnery" level="5" type="Planned" /></plan>';

test('a picked file becomes a plan to train faster', async ({ page, muster }) => {
  const attributes = { charisma: 19, intelligence: 20, memory: 20, perception: 20, willpower: 20 };
  const world = aWorld({
    pilots: [aPilot({ attributes, skills: { skills: [], total_sp: 0, unallocated_sp: 60_000 } })],
    prices: [{ type_id: TYPE.smallSkillInjector, average_price: 190e6 }],
  });
  await muster.launch({ world, path: '/plans/import' });
  const [form, advice] = [importScreen(page), planAdvice(page)];

  await test.step('a refused file costs no typed text', async () => {
    await form.box.fill('Drones 3');
    await form.pickFile('huge.emp', gzipSync(' '.repeat(3_000_000)));
    await expect(form.refusal).toContainText('over the limit of 2 MB');
    await expect(form.button('Save plan')).toBeDisabled();
    await form.button('Remove huge.emp').click();
    await expect(form.box).toHaveValue('Drones 3');
  });

  await form.pickFile('Guns.emp', gzipSync(GUNNERY));
  await expect(form.levels).toHaveText('5');
  await expect(form.name).toHaveValue('Guns');
  await form.button('Save plan').click();

  await advice.show('Train it faster');
  await expect(advice.remap('Perception')).toHaveAccessibleName('Perception: from 20 to 27');
  await expect(advice.saving).toHaveText('1d 4h');
  await expect(advice.injectors).toContainText(
    /380,000,000 ISK.*60,000 SP.*2 Small Skill Injectors/
  );
});
