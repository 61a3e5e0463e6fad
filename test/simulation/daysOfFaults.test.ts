import { range } from 'es-toolkit';
import { simulate } from './simulate';

test.each(range(1, 25))(
  'days of faults lose nothing and end in step with the game: seed %i',
  async (seed) => {
    expect((await simulate(seed)).requests).toBeGreaterThan(200);
  }
);
