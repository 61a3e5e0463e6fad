import { difference } from 'es-toolkit';
import PQueue from 'p-queue';
import type { KeyValueStore } from '@/platform/ports';

// The secure store cannot list its keys, and on iOS it outlives the app, so we keep the list.
const INDEX_KEY = 'refreshToken.index';
const keyOf = (characterId: number) => `refreshToken.${characterId}`;

export type TokenVault = ReturnType<typeof createTokenVault>;

/** Refresh tokens in the secure store. Calls take effect in the order they were made. */
export function createTokenVault(secrets: KeyValueStore) {
  const queue = new PQueue({ concurrency: 1 });
  const inTurn = <T>(work: () => Promise<T>) => queue.add(work, { throwOnTimeout: true });

  async function readIndex() {
    const index = await secrets.getItem(INDEX_KEY);
    return index ? index.split(',').map(Number) : [];
  }

  function writeIndex(ids: number[]) {
    return ids.length > 0 ? secrets.setItem(INDEX_KEY, ids.join()) : secrets.removeItem(INDEX_KEY);
  }

  return {
    characterIds: () => inTurn(readIndex),

    read: (characterId: number) => inTurn(() => secrets.getItem(keyOf(characterId))),

    add: (characterId: number, token: string) =>
      inTurn(async () => {
        const index = await readIndex();
        if (!index.includes(characterId)) await writeIndex([...index, characterId]);
        await secrets.setItem(keyOf(characterId), token);
      }),

    rotate: (characterId: number, token: string) =>
      inTurn(() => secrets.setItem(keyOf(characterId), token)),

    /** Deletes a token and returns it. */
    take: (characterId: number) =>
      inTurn(async () => {
        const token = await secrets.getItem(keyOf(characterId));
        await secrets.removeItem(keyOf(characterId));
        await writeIndex(difference(await readIndex(), [characterId]));
        return token;
      }),
  };
}
