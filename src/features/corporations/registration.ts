import { holdsCorporationScopes } from './standing';

/** A roster character, with the latest that the game has said of them. Null is not yet known. */
export interface Candidate {
  isDirector: 0 | 1 | null;
  isSignedOut: 0 | 1;
  scopes: string;
  corporationId: number | null;
  /** The corporation that they are registered for already, if any. */
  linkedCorporationId: number | null;
}

/** Why a character was not registered as a director. */
export type Obstacle =
  | { reason: 'notDirector' | 'unconfirmed' | 'signedOut' | 'left' | 'missingScopes' }
  | { reason: 'otherCharacter' | 'stranger'; returnedName: string };

const isRunByTheGame = (corporationId: number) => corporationId < 2_000_000;

export function obstacleBeforeSignIn(candidate: Candidate | undefined): Obstacle | null {
  if (!candidate) return { reason: 'unconfirmed' };
  const { isDirector, isSignedOut, corporationId, linkedCorporationId } = candidate;
  if (!isDirector && isSignedOut) return { reason: 'signedOut' };
  if (isDirector === 0) return { reason: 'notDirector' };
  // A founder's role can show up to an hour before their new corporation does.
  if (!isDirector || !corporationId || isRunByTheGame(corporationId)) {
    return { reason: 'unconfirmed' };
  }
  // Moving the link could delete the old corporation's history unasked.
  return (linkedCorporationId ?? corporationId) === corporationId ? null : { reason: 'left' };
}

export function obstacleAfterSignIn(candidate: Candidate | undefined): Obstacle | null {
  if (candidate && !holdsCorporationScopes(candidate.scopes)) return { reason: 'missingScopes' };
  return obstacleBeforeSignIn(candidate);
}
