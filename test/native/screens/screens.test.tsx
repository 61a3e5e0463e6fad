import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import { AppText, GroupedList } from '@/components/ui';
import { DAY, HOUR } from '@/features/time';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { aKillmail, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { GUNNERY, MINING, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { anAssembled, aStack, RIFTER, somePrices, TRITANIUM } from '~/test/assets/goods';
import { expectTexts, NOW, openApp, PHONE, shown, TABLET, visit } from './phone';

const MERLIN = 603;

/** Ada is training and worth 1,415,000 ISK. Bex has lapsed and is worth 55,000. */
function twoPilots() {
  const ada = aPilot({
    name: 'Ada Voss',
    wallet: 1_000_000,
    skillqueue: queueOf([GUNNERY, 3, NOW - HOUR, NOW + 2 * HOUR]),
    assets: [aStack(TRITANIUM, 3000), anAssembled(RIFTER)],
    journal: [
      aJournalEntry(NOW - 2 * HOUR, { amount: 900 }),
      aJournalEntry(NOW - 3 * HOUR, { ref_type: 'transaction_tax', amount: -200 }),
    ],
    recentKillmailIds: [1, 2],
  });
  const bex = aPilot({
    name: 'Bex Orlo',
    wallet: 50_000,
    skillqueue: queueOf([MINING, 4, NOW - 2 * DAY, NOW - 30 * HOUR]),
    assets: [aStack(TRITANIUM, 1000)],
  });
  const killmails = [
    aKillmail(1, { victim: { ship_type_id: MERLIN } }),
    aKillmail(2, { victim: { character_id: ada.id } }),
  ];
  const world = aWorld({ pilots: [ada, bex], prices: somePrices(), names: [STRANGER], killmails });
  return { world, ada };
}

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const search = async (page, words) =>
  fireEvent.changeText(await page.findByRole('searchbox'), words);

test('an empty Roster fills as characters sign in, and a row opens its character', async () => {
  const { world } = twoPilots();
  const app = await openApp({ world, signedIn: [] });
  expect(screen.getByRole('button', { name: 'Add your first character' })).toBeEnabled();

  for (const pilot of world.pilots) await app.signIn(pilot);
  await expectTexts('roster-row', /Ada Voss.*Gunnery III/, /Bex Orlo.*Lapsed/);
  await expectTexts('roster-row', /1\.0M/, /50\.0K/);

  fireEvent.press(screen.getAllByTestId('roster-name')[0]);
  await expectTexts('character-wealth', /1,415,000/);
  await press('tab', 'Queue');
  await expectTexts('queue-row', /Gunnery III/);
  await press('tab', 'Wallet');
  await expectTexts('wallet-balance', '1,000,000 ISK');
});

test('Global Stats and its views add the characters up', async () => {
  await openApp({ world: twoPilots().world, path: '/stats' });
  await expectTexts('wealth-tile', /1\.5M ISK/);

  fireEvent.press(screen.getByTestId('wealth-tile'));
  await expectTexts('wealth-total', '1,470,000 ISK');
  await expectTexts('wealth-row', /Ada Voss.*1,415,000/, /Bex Orlo.*55,000/);

  await visit('/stats/training', 'training');
  await expectTexts('training-row', /Bex Orlo.*Lapsed/, /Ada Voss.*2,195 SP\/h/);

  await visit('/stats/wallet', 'wallet');
  await expectTexts('wallet-balance', '1,050,000 ISK');
  await expectTexts('wallet-net', /\+700 net/);
  await expectTexts('journal-row', /Bounty prizes/, /Sales tax/);

  await search(await visit('/stats/assets', 'assets'), 'tritan');
  await expectTexts('asset-row', /Tritanium ×3,000.*Ada Voss/, /Tritanium ×1,000.*Bex Orlo/);
  await expectTexts('assets-value', '20.0K ISK');
});

test('on a tablet the menu opens Ships and Killmails, with the Roster one step back', async () => {
  await openApp({ world: twoPilots().world, window: TABLET });

  await press('link', /Ships/);
  await search(await shown('ships'), 'rifter');
  await expectTexts('hull-row', /Rifter.*Owned/);
  fireEvent.press(screen.getByTestId('hull-row'));
  await expectTexts('hull-places', /Ada Voss.*Jita IV.*×1/);

  await press('link', /Killmails/);
  await expectTexts('killmail-row', /Rifter.*Loss/, /Merlin.*Kill/);
  await expectTexts('killmail-counts', '1 / 1');
  await shown('killmail');

  router.back();
  await shown('roster');
  expect(router.canGoBack()).toBe(false);
});

test('a pull refreshes the screen, unless the phone is offline', async () => {
  const { world, ada } = twoPilots();
  const app = await openApp({ world, path: `/character/${ada.id}` });
  const page = await shown('character');
  const control = () => page.UNSAFE_queryByType(RefreshControl);
  await expectTexts('character-wealth', /1,415,000/);

  ada.wallet += 85_000;
  await app.advance(HOUR);
  fireEvent(control(), 'refresh');
  expect(control().props.refreshing).toBe(true);
  await expectTexts('character-wealth', /1,500,000/);
  await waitFor(() => expect(control().props.refreshing).toBe(false));

  app.core.progress.setState({ isOnline: false });
  await page.findByTestId('offline-banner');
  if (Platform.OS === 'ios') expect(control()).toBeNull();
  else expect(control().props.enabled).toBe(false);
});

test('a list keeps clear of the keyboard', async () => {
  await openApp({ world: twoPilots().world, path: '/killmails' });
  if (Platform.OS === 'ios') {
    expect(screen.getByTestId('killmail-list')).toHaveProp('automaticallyAdjustKeyboardInsets');
    return;
  }

  const room = screen.getByTestId('above-keyboard');
  fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout: { ...PHONE, x: 0, y: 0 } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: PHONE.height - 300 } });
  await waitFor(() => expect(room).toHaveStyle({ paddingBottom: 300 }));
  DeviceEventEmitter.emit('keyboardDidHide');
  await waitFor(() => expect(room).toHaveStyle({ paddingBottom: 0 }));
});

test('a list outlives the size of a row that it no longer has', () => {
  const list = (rows) => (
    <GroupedList
      sections={[{ key: 'all', rows }]}
      keyOf={String}
      renderRow={(row) => <AppText>{row}</AppText>}
    />
  );
  render(list(['Ada', 'Bex']));
  const { onLayout } = screen.root.find(
    (node) => node.type === 'View' && node.props.index === 1
  ).props;

  screen.rerender(list(['Ada']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 48 } } })).not.toThrow();
});
