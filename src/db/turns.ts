import PQueue from 'p-queue';

/** Resolves when the turn begins, to the function that ends it. */
export type TakeTurn = () => Promise<() => void>;

/** Turns at one connection, the highest priority first. */
export function createTurns() {
  const queue = new PQueue({ concurrency: 1 });

  function alone(priority: number): TakeTurn {
    return () =>
      new Promise((begin) => {
        void queue.add(() => new Promise<void>((end) => begin(end)), { priority });
      });
  }

  /** Everyone who asks while one such turn is waiting or under way joins it. */
  function together(priority: number): TakeTurn {
    const take = alone(priority);
    let turn: ReturnType<TakeTurn>;
    let members = 0;
    return async () => {
      if (members++ === 0) turn = take();
      const end = await turn;
      return () => {
        if (--members === 0) end();
      };
    };
  }

  return { alone, together };
}
