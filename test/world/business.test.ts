import { groupBy, intersection, sumBy, uniq } from 'es-toolkit';
import { DAY } from '@/features/time';
import { generateWorld } from '~/dev/standIn/world/generate';
import { inAnyWorld, NOW } from './anyWorld';

function walletsOf({ pilots, corporations: [{ wallets, journals }] }) {
  return [
    ...pilots.map(({ wallet, journal }) => ({ balance: wallet, journal })),
    ...wallets.map(({ balance, division }) => ({ balance, journal: journals[division] ?? [] })),
  ];
}

test('a journal leads to its balance within 30 days, never overdrawn', () => {
  inAnyWorld((world) => {
    for (const { balance, journal } of walletsOf(world)) {
      const wrong = journal.filter((entry, index) => {
        const next = journal[index - 1];
        const expected = next ? next.balance - next.amount : balance;
        const age = NOW - Date.parse(entry.date);
        return (
          Math.abs(entry.balance - expected) > 0.005 ||
          entry.balance < 0 ||
          age < 0 ||
          age > 30 * DAY
        );
      });
      expect(wrong).toEqual([]);
    }
  });
});

test('entries that share an id are the two sides of a transfer', () => {
  inAnyWorld((world) => {
    const entries = walletsOf(world).flatMap(({ journal }) => journal);
    const shared = Object.values(groupBy(entries, ({ id }) => id)).filter(
      (sides) => sides.length > 1
    );
    expect(uniq(shared.map((sides) => sides.length))).toEqual([2]);
    expect(uniq(shared.map((sides) => sumBy(sides, ({ amount }) => amount)))).toEqual([0]);
  });
});

test('a killmail adds up, and the killboard lists it for just the pilots who are on it', () => {
  inAnyWorld(({ pilots, killmails }) => {
    const details = killmails.map(({ detail }) => detail).reverse();
    for (const { victim, attackers } of details) {
      expect(attackers.filter((attacker) => attacker.final_blow)).toHaveLength(1);
      expect(sumBy(attackers, (attacker) => attacker.damage_done)).toBe(victim.damage_taken);
    }
    for (const { id, killboardIds, recentKillmailIds } of pilots) {
      const own = details.filter(({ victim, attackers }) =>
        [victim, ...attackers].some((party) => party.character_id === id)
      );
      expect(killboardIds).toEqual(own.map((detail) => detail.killmail_id));
      expect(killboardIds).toEqual(expect.arrayContaining(recentKillmailIds));
    }
  });
});

test('the twelve have every kind of contract, and rows that ESI lists twice', () => {
  const { pilots, corporations } = generateWorld({ seed: 1, now: NOW });
  const values = (owners, list, field) =>
    uniq(owners.flatMap((owner) => owner[list].map((row) => row[field])));
  const inBoth = (some, others, ...path) =>
    intersection(values(some, ...path), values(others, ...path));

  expect(values(pilots, 'contracts', 'type')).toHaveLength(5);
  expect(values(pilots, 'contracts', 'status')).toHaveLength(10);
  expect(inBoth(pilots, corporations, 'orders', 'order_id')).not.toEqual([]);
  expect(inBoth(pilots, corporations, 'contracts', 'contract_id')).not.toEqual([]);
  expect(inBoth([pilots[0]], [pilots[1]], 'contracts', 'contract_id')).toHaveLength(1);
});
