import { z } from 'zod';
import { KILLBOARD_FAILURES } from './killboard/failures';
import { SERVICES, type LogEntry } from './log';

const on = z.literal(true).optional();

// Tests are not type-checked, so a misspelt fault throws here where it would otherwise do nothing.
const effectSchema = z.strictObject({
  /** Answers with this status and, unless `body` is given, the service's real error body. */
  status: z.int().optional(),
  /** Seconds, sent as `Retry-After` beside `status`. */
  retryAfter: z.number().optional(),
  /** Answers with this as JSON. Without `status`, ESI sends it under the route's usual headers. */
  body: z.unknown().optional(),
  /** Milliseconds before the request is handled. The delays of several faults add up. */
  delay: z.number().optional(),
  /** Holds the request until the client gives up, or until the fault is undone. */
  hang: on,
  noNetwork: on,
  /** The request is handled, but only half of the body arrives. */
  cutOff: on,
  /** An HTML page, as from a proxy or a hotel's Wi-Fi, with `status` or else 200. */
  notJson: on,
  /** Each ESI page after the first repeats a row, under another `Last-Modified`. */
  shiftingPages: on,
  /** ESI answers 503, and SSO stays up. */
  downtime: on,
  staticRoutesGone: on,
  /** Errors on routes with a token bucket drain the error limit too, as they may on the real ESI. */
  sharedErrorLimit: on,
  killboard: z.enum(KILLBOARD_FAILURES).optional(),
});

const faultSchema = z.strictObject({
  /** Every request to every service, when left out. */
  match: z
    .strictObject({
      service: z.enum(SERVICES).optional(),
      /** Tested against the path without the stand-in's prefix and without the query. */
      path: z.instanceof(RegExp).optional(),
      characterId: z.int().optional(),
      page: z.int().optional(),
    })
    .default({}),
  /** How many requests it strikes. All of them until it is undone, when left out. */
  times: z.int().min(1).optional(),
  effect: effectSchema,
});

export type Effect = z.infer<typeof effectSchema>;
export type Fault = z.input<typeof faultSchema>;

interface ActiveFault extends z.output<typeof faultSchema> {
  undone: Promise<void>;
  undo(): void;
}

function pageOf({ query, path }: LogEntry): number {
  return Number(query.page ?? path.match(/\/page\/(\d+)/)?.[1] ?? 1);
}

/** An effect that belongs to one service leaves the others alone, and spends no `times` on them. */
function canStrike(effect: Effect, entry: LogEntry): boolean {
  if (effect.killboard) return entry.service === 'zkill';
  if (effect.shiftingPages) return entry.service === 'esi' && pageOf(entry) > 1;
  if (effect.downtime || effect.staticRoutesGone) return entry.service === 'esi';
  return true;
}

function strikes({ match, times, effect }: ActiveFault, entry: LogEntry): boolean {
  return (
    times !== 0 &&
    canStrike(effect, entry) &&
    (match.service === undefined || match.service === entry.service) &&
    (match.path === undefined || entry.path.search(match.path) >= 0) &&
    (match.characterId === undefined || match.characterId === entry.characterId) &&
    (match.page === undefined || match.page === pageOf(entry))
  );
}

export function createFaults() {
  const active = new Set<ActiveFault>();

  return {
    /** Returns a function that undoes the fault. */
    add(fault: Fault): () => void {
      let release: () => void;
      const added: ActiveFault = {
        ...faultSchema.parse(fault),
        undone: new Promise((resolve) => (release = resolve)),
        undo() {
          active.delete(added);
          release();
        },
      };
      active.add(added);
      return added.undo;
    },

    clear(): void {
      active.forEach((fault) => fault.undo());
    },

    /** What happens to this request. Where two faults disagree, the later one wins. */
    strike(entry: LogEntry): { effect: Effect; holds: Promise<void>[] } {
      const struck = [...active].filter((fault) => strikes(fault, entry));
      const effect: Effect = {};
      for (const fault of struck) {
        if (fault.times) fault.times -= 1;
        Object.assign(effect, fault.effect, {
          delay: (effect.delay ?? 0) + (fault.effect.delay ?? 0),
        });
      }
      return {
        effect,
        holds: struck.filter((fault) => fault.effect.hang).map((fault) => fault.undone),
      };
    },
  };
}
