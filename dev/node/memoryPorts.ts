import { createHash, randomBytes } from 'node:crypto';
import type {
  BackgroundRunner,
  Files,
  KeyValueStore,
  LocalNotification,
  NotificationPermission,
  Notifier,
  PickedFile,
  Presence,
  SignInBrowser,
} from '@/platform/ports';

// A device's ports for Node. Each also shows its state, for tests to read and set.

function signal<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    send: (...args: Args) => listeners.forEach((listener) => listener(...args)),
    subscribe(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function memoryStore() {
  const items = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  return { ...store, items };
}

export function memoryPresence() {
  const connection = signal<[boolean]>();
  const foreground = signal<[]>();
  const background = signal<[]>();
  let isOnline = true;
  connection.subscribe((next) => (isOnline = next));
  const presence: Presence = {
    isOnline: async () => isOnline,
    onOnlineChange: connection.subscribe,
    onForeground: foreground.subscribe,
    onBackground: background.subscribe,
  };
  return {
    ...presence,
    setOnline: connection.send,
    bringToForeground: foreground.send,
    sendToBackground: background.send,
  };
}

export const headlessSignInBrowser: SignInBrowser = {
  async prepare({ authorizeUrl, clientId, scopes }) {
    const state = randomBytes(8).toString('hex');
    const verifier = randomBytes(32).toString('base64url');
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: 'eveauth-muster://callback',
      scope: scopes.join(' '),
      state,
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    return { url: `${authorizeUrl}?${query}`, state, verifier };
  },
  open: async () => null,
  onCallback: signal<[string]>().subscribe,
};

export function memoryNotifier(now: () => number) {
  const taps = signal<[string]>();
  const state = {
    permission: 'granted' as NotificationPermission,
    answer: 'granted' as NotificationPermission,
    scheduled: [] as LocalNotification[],
  };
  const pending = () => state.scheduled.filter(({ at }) => at > now());
  const shown = () => state.scheduled.filter(({ at }) => at <= now());
  const allBut = (id: string) => [...shown(), ...pending().filter((each) => each.id !== id)];
  const notifier: Notifier = {
    nameChannels: async () => {},
    permission: async () => state.permission,
    askPermission: async () => (state.permission = state.answer),
    openSystemSettings: async () => {},
    pendingIds: async () => pending().map(({ id }) => id),
    schedule: async (added) => void (state.scheduled = [...allBut(added.id), added]),
    cancel: async (id) => void (state.scheduled = allBut(id)),
    clearAll: async () => void (state.scheduled = []),
    onOpened: taps.subscribe,
  };
  return { ...notifier, state, pending, shown, tap: taps.send };
}

export function memoryBackgroundRunner() {
  const state = { minutes: null as number | null, task: async (_signal: AbortSignal) => {} };
  const runner: BackgroundRunner = {
    define: (task) => void (state.task = task),
    runEvery: async (minutes) => void (state.minutes = minutes),
  };
  return { ...runner, state };
}

export function memoryFiles() {
  const state = {
    toPick: null as PickedFile | null,
    shared: [] as { name: string; bytes: Buffer }[],
  };
  const files: Files = {
    pick: async () => state.toPick,
    async share({ name }, fill) {
      const pieces: Uint8Array[] = [];
      await fill((bytes) => pieces.push(bytes));
      state.shared.push({ name, bytes: Buffer.concat(pieces) });
    },
    clearCaches: async () => void (state.shared = []),
  };
  return { ...files, state };
}
