import { SECOND } from '@/features/time';

const ROUTES = [/./, /assets/, /wallet/, /skill/, /universe/, /corporations/, /planets/, /prices/];

const EFFECTS = [
  { status: 500 },
  { status: 502 },
  { status: 504 },
  { status: 420 },
  { status: 429, retryAfter: 45 },
  { delay: 5 * SECOND },
  { hang: true },
  { noNetwork: true },
  { cutOff: true },
  { notJson: true },
  { notJson: true, status: 502 },
  { shiftingPages: true },
];

/** Sets up some of the things that can go wrong while the app is next open. */
export function arrangeMishaps({ standIn, device, random }) {
  const times = () => random.pick([1, 3, 20, 10_000]);
  for (const effect of random.sample(EFFECTS, random.int(0, 3))) {
    standIn.faults.add({
      match: { service: 'esi', path: random.pick(ROUTES) },
      times: times(),
      effect,
    });
  }
  if (random.chance(0.2)) {
    standIn.faults.add({ match: { service: 'sso' }, times: times(), effect: random.pick(EFFECTS) });
  }
  if (random.chance(0.1)) standIn.faults.revokeGrant(random.pick(standIn.world.pilots).id);
  if (random.chance(0.3)) device.writesUntilFailure = Math.round(random.around(20, 20));
  if (random.chance(0.6)) device.stepsToLive = random.int(1, 2000);
}
