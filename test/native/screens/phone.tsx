import { format } from 'node:util';
import { configure, render, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { Providers } from '@/bootstrap/Providers';
import { liveReadsOf } from '@/hooks/liveReads';
import { launch } from '~/test/support/launch';

export { NOW } from '~/test/support/launch';

// The presets have no network, so requests reach the stand-in through Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

// expo-sqlite on iOS binds every number as a REAL.
jest.mock('~/dev/node/nodeSqlite', () => ({
  openNodeSqlite() {
    const sqlite = jest.requireActual('~/dev/node/nodeSqlite').openNodeSqlite();
    if (jest.requireActual('react-native').Platform.OS !== 'ios') return sqlite;
    const withReals = (sql, [...values]) =>
      sql.replaceAll('?', () => (typeof values.shift() === 'number' ? '(? * 1.0)' : '?'));
    return { ...sqlite, execute: (sql, values) => sqlite.execute(withReals(sql, values), values) };
  },
}));

// Nothing is laid out here, and a list draws only the rows that it measures as in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

// Loaded now, so that compiling the screens counts against no test's time.
const routes = getMockContext('./app');
routes.keys().forEach(routes);

configure({ asyncUtilTimeout: 60_000 });

let complaints = [];
let queryClient;

beforeEach(() => {
  // The core answers in its own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
});

afterEach(() => {
  queryClient?.clear();
  expect(complaints).toEqual([]);
});

/** The whole app on a launched core. Any warning fails the test. */
export async function openApp({ path = '/', window = PHONE, ...world }) {
  const app = await launch(world);
  ({ queryClient } = liveReadsOf(app.core));
  Dimensions.set({ window });
  // Not `renderRouter`, whose fake timers would stall the stand-in's sockets.
  render(
    <Providers core={app.core}>
      <ExpoRoot context={routes} location={path} />
    </Providers>
  );
  await screen.findAllByTestId(/-screen$/);
  return app;
}

function bareStringsIn(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(bareStringsIn);
}

export const shown = async (name) => within(await screen.findByTestId(`${name}-screen`));

export function visit(path, name) {
  router.push(path);
  return shown(name);
}

/** Waits until the visible parts with this id read as given, with no string outside a `Text`. */
export const expectTexts = (testID, ...texts) =>
  waitFor(() => {
    const parts = screen.getAllByTestId(testID);
    expect(parts.length).toBe(texts.length);
    parts.forEach((part, index) => expect(part).toHaveTextContent(texts[index]));
    expect(bareStringsIn(screen.root)).toEqual([]);
  });
