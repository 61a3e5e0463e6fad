import type { KeyValueStore } from '@/platform/ports';

const PREFIX = 'secret.';

function slot(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`A phone's secure store refuses the key "${key}".`);
  return PREFIX + key;
}

/** Not secure at all, which is fine for the stand-in's tokens. */
export const secrets: KeyValueStore & { keys(): string[] } = {
  getItem: async (key) => localStorage.getItem(slot(key)),
  setItem: async (key, value) => localStorage.setItem(slot(key), value),
  removeItem: async (key) => localStorage.removeItem(slot(key)),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};
