import { varnHoldings } from '~/test/wealth/holdings';
import { characterScreen } from '../screens/CharacterScreen';
import { dialogOn } from '../screens/overlays';
import { expect, test } from '../support/fixtures';

test('removing the last director warns of the corporation', async ({ page, muster }) => {
  const { world, ilsa, doran } = varnHoldings();
  const dialog = dialogOn(page);
  await muster.launch({ world, signedIn: false });
  await muster.signIn([ilsa, doran], { asDirectors: true });
  await muster.settled();

  async function askToRemove({ id, name }: typeof ilsa) {
    await muster.goto(`/character/${id}`);
    await characterScreen(page)
      .screen.getByRole('button', { name: `Remove ${name}` })
      .click();
    await expect(dialog).toContainText('deleted from this device');
  }

  await askToRemove(doran);
  await expect(dialog).not.toContainText('director');
  await dialog.getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText(`${doran.name} was removed`)).toBeVisible();

  await askToRemove(ilsa);
  await expect(dialog).toContainText('the last director of Varn Holdings');
});
