import fc from 'fast-check';
import { generateWorld } from '~/dev/standIn/world/generate';

export const NOW = Date.parse('2027-01-08T12:00:00Z');

/** Holds a check against worlds of several seeds and sizes. */
export function inAnyWorld(check) {
  const options = fc.record({ seed: fc.nat(), pilots: fc.constantFrom(1, 12, 20) });
  const holds = (chosen) => void check(generateWorld({ ...chosen, now: NOW }));
  fc.assert(fc.property(options, holds), {
    seed: 7,
    numRuns: 3,
    examples: [[{ seed: 1, pilots: 12 }]],
    endOnFailure: true,
  });
}
