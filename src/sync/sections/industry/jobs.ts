import { z } from 'zod';
import { id, maybe, time } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';

const CLOSED_STATUSES = ['delivered', 'cancelled', 'reverted'];

const job = z
  .object({
    job_id: id,
    installer_id: id,
    activity_id: id,
    blueprint_type_id: id,
    product_type_id: maybe(id),
    runs: z.number(),
    status: z.string(),
    facility_id: id,
    start_date: time,
    end_date: time,
    pause_date: maybe(time),
  })
  .transform((row) => ({
    jobId: row.job_id,
    installerId: row.installer_id,
    activityId: row.activity_id,
    blueprintTypeId: row.blueprint_type_id,
    typeId: row.product_type_id || row.blueprint_type_id,
    runs: row.runs,
    status: row.status,
    placeId: row.facility_id,
    startsAt: row.start_date,
    endsAt: row.end_date,
    pausedAt: row.pause_date,
  }));

export const jobs = sectionOf({
  id: 'jobs',
  label: 'industry.section',
  tier: 'deadlines',
  routes: {
    character: {
      path: '/characters/{character_id}/industry/jobs',
      scope: 'esi-industry.read_character_jobs.v1',
      cacheSeconds: 300,
    },
    corporation: {
      path: '/corporations/{corporation_id}/industry/jobs',
      scope: 'esi-industry.read_corporation_jobs.v1',
      cacheSeconds: 300,
    },
  },
  reply: list(job, ({ jobId }) => jobId),
  async store(tx, listed, { owner, characterId }) {
    const rows = listed
      .filter(({ status }) => !CLOSED_STATUSES.includes(status))
      .map((each) => ({ ...each, isCorporationList: owner.kind === 'corporation' }));
    await replaceRows(tx, 'industryJobs', { ownerId: owner.id }, rows);
    const types = rows.map(({ typeId }) => typeId);
    const places = rows.map(({ placeId }) => placeId);
    const parties = rows.map(({ installerId }) => installerId).filter((each) => each !== owner.id);
    await mention(tx, { types, places, parties }, characterId);
  },
});
