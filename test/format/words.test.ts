import {
  formatLevel,
  formatList,
  formatSecurity,
  formatSkillLevel,
  initialsOf,
  joinFacts,
  securityTone,
} from '@/features/format';

test('levels are Roman', () => {
  expect([0, 1, 2, 3, 4, 5].map(formatLevel)).toEqual(['0', 'I', 'II', 'III', 'IV', 'V']);
  expect(formatSkillLevel('Drones', 5)).toBe('Drones V');
});

test.each([
  [1, '1.0', 'accent'],
  [0.9459, '0.9', 'accent'],
  [0.45, '0.5', 'accent'],
  [0.4499, '0.4', 'attention'],
  [0.0001, '0.1', 'attention'],
  [0, '0.0', 'bad'],
  [-0.04, '0.0', 'bad'],
  [-0.99, '-1.0', 'bad'],
])('security %d shows as %s in the %s tone', (security, text, tone) => {
  expect([formatSecurity(security), securityTone(security)]).toEqual([text, tone]);
});

test.each([
  ['Sable Orrin', 'SO'],
  [' ana  de Vries ', 'AV'],
  ['Quill', 'QU'],
  ['X', 'X'],
  ['🚀 Fleet', '🚀F'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials));

test.each([
  ['', ''],
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and 1 more'],
  ['ABCDE', 'A, B and 3 more'],
])('the list "%s" reads "%s"', (names, text) => expect(formatList([...names])).toBe(text));

test("a player's own words stay as typed in a list", () => {
  expect(formatList(['$& Co', '100%'])).toBe('$& Co and 100%');
});

test('absent facts leave no stray separator', () => {
  expect(joinFacts('Missing', false, null, '', 'Needs V')).toBe('Missing · Needs V');
});
