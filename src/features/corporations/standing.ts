import { CORPORATION_SCOPES } from '../signIn/scopes';

/** A registered director, with the latest that the game has said of them. Null is not yet known. */
export interface DirectorFacts {
  corporationId: number;
  scopes: string;
  isSignedOut: 0 | 1;
  isDirector: 0 | 1 | null;
  currentCorporationId: number | null;
  /** Null again once their roles have next been checked. */
  refusedAt: number | null;
}

export type DirectorStanding =
  'acting' | 'left' | 'demoted' | 'signedOut' | 'missingScopes' | 'refused';

export function holdsCorporationScopes(scopes: string): boolean {
  return CORPORATION_SCOPES.every((scope) => scopes.includes(scope));
}

/** Only an acting director's token is sent to the corporation's routes. */
export function standingOf(director: DirectorFacts): DirectorStanding {
  const { corporationId, currentCorporationId, refusedAt } = director;
  if ((currentCorporationId ?? corporationId) !== corporationId) return 'left';
  if (director.isDirector === 0) return 'demoted';
  if (director.isSignedOut) return 'signedOut';
  if (!holdsCorporationScopes(director.scopes)) return 'missingScopes';
  // The game refuses a demoted director up to an hour before their roles say why.
  if (refusedAt !== null) return 'refused';
  return 'acting';
}
