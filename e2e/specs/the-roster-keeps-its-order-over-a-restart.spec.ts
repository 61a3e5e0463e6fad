import { aPilot } from '~/dev/standIn/world/builders';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, test } from '../support/fixtures';

const pilots = () => [
  aPilot({ name: 'Ada Voss', wallet: 900 }),
  aPilot({ name: 'Bex Orlo', wallet: 2_000_000 }),
  aPilot({ name: "Cy D'Or", wallet: 10_000 }),
];

test('a sort by wallet outlasts a restart, and a search @tablet', async ({ muster, page }) => {
  const roster = rosterScreen(page);
  await muster.launch({ pilots: pilots() });

  await roster.sortBy('Wallet');
  await expect.poll(roster.names).toEqual(['Bex Orlo', "Cy D'Or", 'Ada Voss']);
  await muster.restart();
  await expect.poll(roster.names).toEqual(['Bex Orlo', "Cy D'Or", 'Ada Voss']);

  await roster.search.fill(' OR');
  await expect.poll(roster.names).toEqual(['Bex Orlo', "Cy D'Or"]);
});

test('an order made by dragging and by buttons outlasts a restart', async ({ muster, page }) => {
  const roster = rosterScreen(page);
  await muster.launch({ pilots: pilots() });

  await roster.arrange();
  await roster.button("Move Cy D'Or up").click();
  await expect.poll(roster.names).toEqual(['Ada Voss', "Cy D'Or", 'Bex Orlo']);
  await roster.dragDown('Ada Voss', 160);
  await expect.poll(roster.names).toEqual(["Cy D'Or", 'Bex Orlo', 'Ada Voss']);
  await expect(roster.button('Move Ada Voss down')).toBeDisabled();
  await roster.button('Done').click();
  await expect.poll(roster.names).toEqual(["Cy D'Or", 'Bex Orlo', 'Ada Voss']);

  await muster.restart();
  await expect.poll(roster.names).toEqual(["Cy D'Or", 'Bex Orlo', 'Ada Voss']);
});
