import type { Core } from '@/bootstrap/core';
import { deleteOwner } from '@/db/owners';

/** Rows go first: should the app be killed next, its launch sweeps up the token. */
export async function removeCharacter({ db, api, sync }: Core, characterId: number) {
  sync.cancel(characterId);
  await deleteOwner(db, characterId);
  await api.logins.forget(characterId);
}
