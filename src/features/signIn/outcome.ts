import { z } from 'zod';
import type { Obstacle } from '../corporations/registration';

/** Why a sign-in was started. The player may still pick any character on the game's page. */
export const signInIntent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('add') }),
  z.object({ kind: z.enum(['reauthorise', 'registerDirector']), characterId: z.number() }),
]);

export type SignInIntent = z.infer<typeof signInIntent>;

export type SignInFault =
  | 'noClientId'
  | 'wrongClientId'
  | 'browser'
  | 'stateMismatch'
  | 'refused'
  | 'unreachable'
  | 'rosterFull'
  | 'storage';

export type SignInOutcome =
  | { kind: 'added' | 'renewed'; characterId: number; name: string; intent: SignInIntent }
  | { kind: 'failed'; fault: SignInFault; intent: SignInIntent; obstacle?: Obstacle }
  | { kind: 'cancelled' };

export interface FailedRegistration {
  characterId: number;
  fault: SignInFault;
  /** Present when it was Muster that refused, and not the sign-in that failed. */
  obstacle?: Obstacle;
}
