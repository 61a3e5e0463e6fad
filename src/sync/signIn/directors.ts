import {
  deleteDirector,
  findSolelyDirectedCorporation,
  insertDirector,
  readCandidate,
} from '@/db/directors';
import { enrolCharacter, type SignedInCharacter } from '@/db/roster';
import type { Db } from '@/db/tables';
import {
  obstacleAfterSignIn,
  obstacleBeforeSignIn,
  type Obstacle,
} from '@/features/corporations/registration';
import type { SignInIntent } from '@/features/signIn/outcome';
import { CHARACTER_SCOPES, DIRECTOR_SCOPES } from '@/features/signIn/scopes';
import type { Scheduler } from '../scheduler';

interface Tools {
  db: Db;
  sync: Scheduler;
}

const confirmRole = (sync: Scheduler, characterId: number) =>
  sync.refresh({ ownerIds: [characterId], sectionIds: ['roles', 'affiliation'] });

/** A registered director who signs in again must not lose the corporation's scopes. */
export async function scopesFor(db: Db, intent: SignInIntent): Promise<readonly string[]> {
  if (intent.kind === 'add') return CHARACTER_SCOPES;
  if (intent.kind === 'registerDirector') return DIRECTOR_SCOPES;
  const character = await readCandidate(db, intent.characterId);
  return character?.linkedCorporationId ? DIRECTOR_SCOPES : CHARACTER_SCOPES;
}

/** Comes before the browser opens, because a sign-in replaces the token that works. */
export async function checkCandidate({ db, sync }: Tools, characterId: number) {
  await confirmRole(sync, characterId);
  return obstacleBeforeSignIn(await readCandidate(db, characterId));
}

/** Links the candidate, if it is they who came back from the sign-in and they still qualify. */
export async function completeRegistration(
  { db, sync }: Tools,
  candidateId: number,
  returned: SignedInCharacter
): Promise<Obstacle | null> {
  const { characterId, name: returnedName } = returned;
  if (!(await readCandidate(db, characterId))) return { reason: 'stranger', returnedName };
  await db.transaction().execute((tx) => enrolCharacter(tx, returned));
  if (characterId !== candidateId) return { reason: 'otherCharacter', returnedName };

  await confirmRole(sync, characterId);
  return db.transaction().execute(async (tx) => {
    const obstacle = obstacleAfterSignIn(await readCandidate(tx, characterId));
    if (!obstacle) await insertDirector(tx, characterId);
    return obstacle;
  });
}

/** Stops the sync of a corporation that is about to be deleted with this, its last director. */
export async function cancelCorporationLeavingWith({ db, sync }: Tools, characterId: number) {
  const corporationId = await findSolelyDirectedCorporation(db, characterId);
  if (corporationId !== undefined) sync.cancel(corporationId);
}

export async function unlinkDirector(tools: Tools, characterId: number) {
  await cancelCorporationLeavingWith(tools, characterId);
  await deleteDirector(tools.db, characterId);
}
