import { sumBy } from 'es-toolkit';
import { SKILL } from '@/features/gameData/ids';
import { HOUR, MINUTE } from '@/features/time';
import { CAST, generateWorld } from '~/dev/standIn/world/generate';
import { requirementsOf, skillWithId } from '~/dev/standIn/world/generate/catalogue';
import { inAnyWorld, NOW } from './anyWorld';

const skillOf = (pilot, id) => pilot.skills.skills.find((skill) => skill.skill_id === id);
const trained = (pilot, id) => skillOf(pilot, id)?.trained_skill_level ?? 0;
const active = (pilot, id) => skillOf(pilot, id)?.active_skill_level ?? 0;

test('skills have their prerequisites, and suffice for the ship and implants in use', () => {
  inAnyWorld(({ pilots }) => {
    for (const pilot of pilots) {
      const { skills, total_sp } = pilot.skills;
      const unmet = (ids, levelOf) =>
        ids.flatMap(requirementsOf).filter(({ skillId, level }) => levelOf(pilot, skillId) < level);
      const begun = skills
        .filter((skill) => skill.trained_skill_level > 0)
        .map((skill) => skill.skill_id);
      expect(unmet(begun, trained)).toEqual([]);
      expect(unmet([pilot.ship.ship_type_id, ...pilot.implants], active)).toEqual([]);
      expect(sumBy(skills, (skill) => skill.skillpoints_in_skill)).toBe(total_sp);
    }
  });
});

test('a queue runs level by level, without gaps, at the rate of the attributes', () => {
  inAnyWorld(({ pilots }) => {
    for (const pilot of pilots.filter(({ skillqueue }) => skillqueue[0]?.start_date)) {
      const queued = {};
      let previousEnd = pilot.skillqueue[0].start_date;
      expect(Date.parse(previousEnd)).toBeLessThanOrEqual(NOW);
      for (const entry of pilot.skillqueue) {
        const { id, primaryAttribute, secondaryAttribute } = skillWithId(entry.skill_id);
        const rate = pilot.attributes[primaryAttribute] + pilot.attributes[secondaryAttribute] / 2;
        const minutes = (Date.parse(entry.finish_date) - Date.parse(entry.start_date)) / MINUTE;
        const slowdown = pilot.id === CAST.alpha.id ? 2 : 1;
        expect(minutes).toBeCloseTo(
          ((entry.level_end_sp - entry.training_start_sp) / rate) * slowdown,
          1
        );
        expect(entry.finished_level).toBe((queued[id] ?? trained(pilot, id)) + 1);
        expect(entry.start_date).toBe(previousEnd);
        queued[id] = entry.finished_level;
        previousEnd = entry.finish_date;
      }
    }
  });
});

test('jobs, orders and colonies fit in the slots that the skills give', () => {
  const lines = [
    [[1], SKILL.massProduction, SKILL.advancedMassProduction],
    [[3, 4, 5, 8], SKILL.laboratoryOperation, SKILL.advancedLaboratoryOperation],
    [[9], SKILL.massReactions, SKILL.advancedMassReactions],
  ];
  inAnyWorld(({ pilots, corporations }) => {
    for (const pilot of pilots) {
      const level = (id) => active(pilot, id);
      const jobs = [...pilot.jobs, ...corporations[0].jobs].filter(
        (job) => job.installer_id === pilot.id
      );
      for (const [activities, basic, advanced] of lines) {
        const used = jobs.filter((job) => activities.includes(job.activity_id)).length;
        expect(used).toBeLessThanOrEqual(1 + level(basic) + level(advanced));
      }
      const orderSlots = 5 + 4 * level(SKILL.trade) + 8 * level(SKILL.retail);
      expect(pilot.orders.length).toBeLessThanOrEqual(orderSlots);
      expect(pilot.planets.length).toBeLessThanOrEqual(
        1 + level(SKILL.interplanetaryConsolidation)
      );
    }
  });
});

test.each([1, 2, 3])('the cast play their parts with seed %i', (seed) => {
  const { pilots } = generateWorld({ seed, now: NOW });
  const the = (part) => pilots.find(({ id }) => id === CAST[part].id);
  const finishes = (part) => the(part).skillqueue.map((entry) => Date.parse(entry.finish_date));

  expect(finishes('lapsed').at(-1)).toBe(NOW - 30 * HOUR);
  expect(finishes('researcher').filter((time) => time <= NOW)).toHaveLength(1);
  expect(new Set(finishes('paused'))).toEqual(new Set([NaN]));
  expect(finishes('idle')).toEqual([]);
  expect(the('alpha').skills.skills).toContainEqual(
    expect.objectContaining({ trained_skill_level: 3, active_skill_level: 0 })
  );
  expect(pilots.filter(({ roles }) => roles.includes('Director'))).toHaveLength(2);

  const { assets, ship } = the('miner');
  expect(assets.map((asset) => asset.item_id)).not.toContain(ship.ship_item_id);
  expect(assets.map((asset) => asset.location_id)).toContain(ship.ship_item_id);
});
