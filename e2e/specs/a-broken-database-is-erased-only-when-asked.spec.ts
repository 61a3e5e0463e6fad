import { aPilot } from '~/dev/standIn/world/builders';
import { recoveryScreens } from '../screens/recovery';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, test } from '../support/fixtures';

const BREAKDOWNS = {
  'Muster cannot open its data': 'drop table gameDataEdition',
  'This data needs a newer Muster': 'pragma user_version = 999',
  'Muster has hit a fault': 'drop table skillTotals',
};

for (const [title, statement] of Object.entries(BREAKDOWNS)) {
  test(`a broken database is erased only when asked: ${title}`, async ({
    muster,
    page,
    pageErrors,
  }) => {
    pageErrors.allow(/could not be read/);
    const mira = aPilot();
    await muster.launch({ pilots: [mira] });
    const recovery = recoveryScreens(page);
    const token = () => muster.secrets.getItem(`refreshToken.${mira.id}`);
    await recovery.damage(statement);

    await muster.restart();
    await recovery.press('Try again');
    await recovery.press('Erase and start afresh');
    await recovery.press('Cancel');
    await expect(recovery.wholeApp).toContainText(title);
    expect(await token()).not.toBeNull();

    await recovery.press('Erase and start afresh');
    await recovery.press('Erase');
    await rosterScreen(page).addFirst.waitFor({ timeout: 0 });
    await expect.poll(token).toBeNull();
  });
}
