import { retry } from 'es-toolkit';

/** Waits, in real time, for an expectation about work that nothing awaits. */
export const eventually = (expectation) =>
  retry(async () => expectation(), { retries: 1000, delay: 20 });
