import { listJobDeadlines, listJobs, listSlotUse, tallyJobs } from '@/db/industry';
import { jobProgressOf, jobStateOf, jobTotalsOf } from '@/features/industry/jobs';
import { jobSlotsOf } from '@/features/industry/slots';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { launch, NOW } from '../support/launch';

const jobsIn = (app, filter) =>
  listJobs(app.db, { ownerIds: null, search: '', activityIds: null, ...filter }, 100);

test('an active job past its end is ready, and holds its slot until it is delivered', async () => {
  const pilot = aPilot();
  pilot.jobs = [aJob(pilot, NOW - HOUR)];
  const app = await launch({ pilots: [pilot] });
  const slots = async () => jobSlotsOf(new Map(), await listSlotUse(app.db));

  const [job] = await jobsIn(app);
  expect(job).toMatchObject({ typeName: 'Rifter', placeName: expect.stringMatching(/^Jita IV/) });
  expect(jobStateOf(job, NOW)).toBe('ready');
  expect(await slots()).toMatchObject({ manufacturing: { free: 0 }, science: { free: 1 } });

  pilot.jobs[0].status = 'delivered';
  await app.syncAfter(6 * MINUTE);
  expect(await jobsIn(app)).toEqual([]);
  expect((await slots()).manufacturing.free).toBe(1);
});

test('jobs are listed ready first and paused last, and can be narrowed', async () => {
  const pilot = aPilot();
  pilot.jobs = [
    aJob(pilot, NOW - DAY, { job_id: 4, status: 'paused', pause_date: esiTime(NOW - 2 * DAY) }),
    aJob(pilot, NOW + 5 * DAY, { job_id: 3, activity_id: 4, product_type_id: undefined }),
    aJob(pilot, NOW + HOUR, { job_id: 2, activity_id: 99, status: 'simmering' }),
    aJob(pilot, NOW - HOUR, { job_id: 1 }),
    aJob(pilot, NOW, { end_date: 'soon' }),
  ];
  const app = await launch({ pilots: [pilot] });
  const idsOf = async (reading) => (await reading).map(({ jobId }) => jobId);

  expect(await idsOf(jobsIn(app))).toEqual([1, 2, 3, 4]);
  expect(await idsOf(jobsIn(app, { activityIds: [3, 4] }))).toEqual([3]);
  expect(await idsOf(jobsIn(app, { search: 'jita BLUEPRINT' }))).toEqual([3]);
  expect(await idsOf(jobsIn(app, { search: '%' }))).toEqual([]);
  expect(await idsOf(listJobDeadlines(app.db))).toEqual([1, 2, 3]);
  expect(jobProgressOf((await jobsIn(app))[3], NOW)).toBe(0.5);
  expect(jobTotalsOf(await tallyJobs(app.db, null, NOW + DAY), NOW)).toEqual({
    ready: 1,
    running: 2,
    paused: 1,
  });
  expect(await app.rows('sectionStatuses')).toContainEqual(
    expect.objectContaining({ sectionId: 'jobs', skippedRows: 1, problem: null })
  );
});

test('a job in both lists is the corporation’s, once, and the character’s after an unlink', async () => {
  const corporation = aCorporation();
  const director = aPilot({ corporationId: corporation.id, roles: ['Director'] });
  const colleague = aPilot({ corporationId: corporation.id });
  director.jobs = [aJob(director, NOW + HOUR)];
  corporation.jobs = [...director.jobs, aJob(director, NOW + DAY), aJob(colleague, NOW + 2 * DAY)];
  const app = await launch({
    pilots: [director, colleague],
    corporations: [corporation],
    signedIn: [director],
    pageSize: 2,
  });

  await app.linkDirector(director);
  expect(await jobsIn(app)).toMatchObject(
    [director, director, colleague].map(({ name }) => ({
      ownerId: corporation.id,
      installerName: name,
    }))
  );
  expect(await jobsIn(app, { ownerIds: [director.id] })).toHaveLength(2);
  expect(await listSlotUse(app.db)).toEqual([
    { installerId: director.id, activityId: 1, count: 2 },
  ]);

  await app.db.deleteFrom('directors').execute();
  expect(await jobsIn(app)).toMatchObject([{ ownerId: director.id }]);
});
