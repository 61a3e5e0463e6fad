import type { Core } from '@/bootstrap/core';
import { deleteOwner } from '@/db/owners';
import { cancelCorporationLeavingWith } from './directors';

/** Rows go first: should the app be killed next, its launch sweeps up the token. */
export async function removeCharacter({ db, api, sync }: Core, characterId: number) {
  await cancelCorporationLeavingWith({ db, sync }, characterId);
  sync.cancel(characterId);
  await deleteOwner(db, characterId);
  await api.logins.forget(characterId);
}
