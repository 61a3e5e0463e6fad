import { readFileSync } from 'node:fs';
import { DIRECTOR_SCOPES } from '@/features/signIn/scopes';

test('the owner is told to register exactly the scopes that the app asks for', () => {
  const guide = readFileSync('docs/going-live.md', 'utf8');

  expect(guide.match(/^esi-\S+$/gm).sort()).toEqual([...DIRECTOR_SCOPES].sort());
});
