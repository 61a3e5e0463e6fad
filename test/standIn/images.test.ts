import { setUp, statusOf } from './setUp';

test.each([
  ['a portrait', 'characters/1/portrait?size=64', 200],
  ['a logo', 'corporations/1/logo', 200],
  ['an odd size', 'characters/1/portrait?size=48', 400],
  ['a ship’s render', 'types/587/render', 200],
  ['a module’s render', 'types/2048/render', 400],
  ['a blueprint’s icon', 'types/691/icon', 400],
  ['a blueprint copy', 'types/691/bpc', 200],
  ['an unknown type', 'types/499999/icon', 404],
])('%s (%s) answers %d', async (_, path, status) => {
  const { request } = await setUp();
  expect(await statusOf(request(`/images/${path}`))).toBe(status);
});
