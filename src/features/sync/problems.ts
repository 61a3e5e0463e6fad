/** Why one section could not sync. */
export type Problem =
  | 'server'
  | 'unreachable'
  | 'signInService'
  | 'malformed'
  | 'shifting'
  | 'storage'
  | 'unexpected'
  | 'signedOut'
  | 'missingScope'
  | 'wrongClientId'
  | 'forbidden'
  | 'notFound'
  | 'rejected';

/** Why all syncing is waiting. */
export interface Hold {
  reason: 'errorBudget' | 'downtime' | 'outage' | 'unreachable';
  until: number;
}

const PASSING: readonly Problem[] = [
  'server',
  'unreachable',
  'signInService',
  'shifting',
  'storage',
  'unexpected',
];

/** Whether the same request may well succeed in a minute. */
export function isPassing(problem: Problem): boolean {
  return PASSING.includes(problem);
}
