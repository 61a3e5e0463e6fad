import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { readBody } from '@/api/replyBody';
import { signInIntent } from '@/features/signIn/outcome';
import type { KeyValueStore } from '@/platform/ports';

const KEY = 'pendingSignIn';

const pendingSignIn = z.object({ state: z.string(), verifier: z.string(), intent: signInIntent });

export type PendingSignIn = z.infer<typeof pendingSignIn>;

/** Saved, because Android may end the process when the player switches to an authenticator. */
export function pendingSignInIn(secrets: KeyValueStore) {
  return {
    save: (pending: PendingSignIn) => secrets.setItem(KEY, JSON.stringify(pending)),
    clear: () => secrets.removeItem(KEY),
    async read() {
      const saved = await secrets.getItem(KEY);
      return attempt(() => readBody(pendingSignIn, saved))[1];
    },
  };
}
