import { liveHosts } from '@/platform/hosts';

test.each([
  [{}, 'Muster/1.2.0'],
  [{ contact: 'pilot@example.com' }, 'Muster/1.2.0 (pilot@example.com)'],
  [
    { contact: 'pilot@example.com', sourceUrl: 'https://example.com/muster' },
    'Muster/1.2.0 (pilot@example.com; +https://example.com/muster)',
  ],
])('a build with %j names itself to every host', (settings, userAgent) => {
  for (const host of Object.values(liveHosts({ version: '1.2.0', ...settings }))) {
    expect(host.headers['User-Agent']).toBe(userAgent);
  }
});

test("only images may enter the phone's HTTP cache", () => {
  const cacheable = Object.entries(liveHosts({ version: '1.2.0' }))
    .filter(([, host]) => host.headers['Cache-Control'] !== 'no-store')
    .map(([name]) => name);

  expect(cacheable).toEqual(['images']);
});
