import { createStandIn } from '~/dev/standIn/createStandIn';
import { signIn } from '~/dev/standIn/sso/signIn';
import { aPilot, aWorld, JITA_4_4 } from '~/dev/standIn/world/builders';

export const START = Date.parse('2027-01-08T12:00:00Z');

export const anAsset = (item_id, overrides = {}) => ({
  item_id,
  type_id: 34,
  quantity: 1,
  is_singleton: false,
  location_id: JITA_4_4,
  location_flag: 'Hangar',
  location_type: 'station',
  ...overrides,
});

export const bodyOf = async (reply) => (await reply).json();
export const statusOf = async (reply) => (await reply).status;

/** A stand-in on a hand-turned clock, with one pilot signed in. */
export async function setUp({ pilot: pilotFields = {}, world: worldFields = {}, ...options } = {}) {
  let time = START;
  const pilot = aPilot(pilotFields);
  const world = aWorld({ pilots: [pilot], ...worldFields });
  const standIn = createStandIn({ world, now: () => time, ...options });
  const tokens = await signIn(standIn, pilot.id);
  const request = (path, init = {}) => standIn.fetch(new Request(`http://localhost${path}`, init));
  const esi = (path, { headers = {}, ...init } = {}) =>
    request(`/esi${path}`, {
      ...init,
      headers: { Authorization: `Bearer ${tokens.access_token}`, ...headers },
    });

  return {
    standIn,
    world,
    pilot,
    tokens,
    request,
    esi,
    own: (path, init = {}) => esi(`/characters/${pilot.id}${path}`, init),
    post: (path, ids) => esi(path, { method: 'POST', body: JSON.stringify(ids) }),
    advance: (span) => (time += span),
  };
}
