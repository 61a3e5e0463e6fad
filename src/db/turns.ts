import PQueue from 'p-queue';

/** Resolves when the turn begins, to the function that ends it. */
export type TakeTurn = () => Promise<() => void>;

const PRIORITY = { player: 1, sync: 0 };

/** Turns at one connection. Whatever the player is waiting for goes ahead of sync work. */
export function createTurns() {
  const queue = new PQueue({ concurrency: 1 });
  let readers: { turn: ReturnType<TakeTurn>; count: number } | null = null;

  const take = (priority: number): ReturnType<TakeTurn> =>
    new Promise((begin) => {
      void queue.add(() => new Promise<void>((end) => begin(end)), { priority });
    });

  return {
    sync: () => take(PRIORITY.sync),

    player() {
      // Reads that come later wait behind this turn, and so cannot keep it waiting.
      readers = null;
      return take(PRIORITY.player);
    },

    /** Joins the reads that are waiting or under way. */
    async reading() {
      if (!readers?.count) readers = { turn: take(PRIORITY.player), count: 0 };
      const joined = readers;
      joined.count++;
      const end = await joined.turn;
      return () => {
        if (--joined.count === 0) end();
      };
    },
  } satisfies Record<string, TakeTurn>;
}
