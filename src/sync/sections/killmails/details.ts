import { Failure, isFailure, Postponed } from '@/api/failures';
import { readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import {
  awaitsPromptRetry,
  listWantedKillmails,
  settleKillmails,
  type Answer,
  type WantedKillmail,
} from '@/db/killmails/wanted';
import { MINUTE, SECOND } from '@/features/time';
import type { Job } from '../../job';
import { choreOf } from '../../section';
import { killmailReply } from './reply';

const route: Route = { path: '/killmails/{killmail_id}/{killmail_hash}', cacheSeconds: 2_592_000 };

const SLICE = 30;
// Errors come out of a budget that every section shares, and history must not spend it.
const MOST_ERRORS_IN_A_SLICE = 10;
const REST_AFTER_ERRORS = 2 * MINUTE;
// A postponed chore takes no new work, so it waits for a retry in short steps.
const RETRY_STEP = 5 * SECOND;

async function fetchKillmail(job: Job, wanted: WantedKillmail): Promise<Answer> {
  try {
    const params = { killmail_id: wanted.id, killmail_hash: wanted.hash };
    const { text } = await job.ask(route, { params });
    return { ...wanted, outcome: readBody(killmailReply, text) };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    const isFinal = isFailure(error, 'notFound', 'rejected');
    return { ...wanted, outcome: isFinal ? 'refused' : 'failed' };
  }
}

export const killmailDetails = choreOf({
  id: 'killmailDetails',
  label: 'killmails.sections.details',
  tier: 'idle',
  calls: [route],
  watches: ['killmails'],
  async run(job) {
    const slice = await listWantedKillmails(job.db, job.now(), SLICE);
    if (slice.length === 0) {
      if (await awaitsPromptRetry(job.db)) throw new Postponed(job.now() + RETRY_STEP);
      return;
    }

    // What arrived is kept even when the game's limits stop the rest.
    const fetches = slice.map((wanted) => fetchKillmail(job, wanted));
    const results = await Promise.allSettled(fetches);
    const answers = results.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
    await job.write((tx) => settleKillmails(tx, answers, job.now()));
    await Promise.all(fetches);

    const errors = answers.filter(({ outcome }) => typeof outcome === 'string').length;
    if (errors > MOST_ERRORS_IN_A_SLICE) throw new Postponed(job.now() + REST_AFTER_ERRORS);
  },
});
