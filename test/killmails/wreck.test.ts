import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { CATEGORY } from '@/features/gameData/ids';
import { fitText } from '@/features/killmails/fitText';
import { withContents } from '@/features/killmails/killmail';
import { baysOf } from '@/features/killmails/wreck';

const types = [
  { name: 'Rifter', categoryId: CATEGORY.ship, price: 1000 },
  { name: 'Gun', categoryId: CATEGORY.module, price: 100 },
  { name: 'Shell', categoryId: CATEGORY.charge, price: 2 },
  { name: 'Plate', categoryId: CATEGORY.module, price: null },
  { name: 'Warrior', categoryId: CATEGORY.drone, price: 30 },
  { name: 'Crate', categoryId: CATEGORY.celestial, price: 5 },
  { name: 'Plans', categoryId: CATEGORY.blueprint, price: 9000 },
  { name: 'New gun', categoryId: null, price: 1 },
  { name: 'New shell', categoryId: null, price: 1 },
];

const item = (name, flag, rest) => ({
  typeId: types.findIndex((type) => type.name === name),
  flag,
  isCopy: false,
  dropped: 0,
  destroyed: 1,
  ...rest,
});
const wreckOf = (...items) => ({ shipTypeId: 0, types, items });

const RIFTER = wreckOf(
  item('Shell', 28, { destroyed: 40 }),
  item('Gun', 28, { dropped: 1, destroyed: 0 }),
  item('Gun', 27),
  item('New shell', 29, { destroyed: 9 }),
  item('New gun', 29),
  item('Plate', 11),
  item('Warrior', 87, { dropped: 2 }),
  item('Crate', 5, { contents: [item('Plans', 0, { isCopy: true })] }),
  item('Shell', 5, { destroyed: 1000 }),
  item('Shell', 5, { destroyed: 500 }),
  item('Plate', 999)
);

test('charges follow their weapons and contents their container', () => {
  const written = ({ isInside, quantity, name, fate, value }) =>
    `${isInside ? '> ' : ''}${quantity} ${name} ${fate} ${value}`;
  expect(baysOf(RIFTER).map(({ bay, lines }) => [bay, ...lines.map(written)])).toEqual([
    [
      'high',
      '1 Gun destroyed 100',
      '1 Gun dropped 100',
      '> 40 Shell destroyed 80',
      '1 New gun destroyed 1',
      '> 9 New shell destroyed 9',
    ],
    ['low', '1 Plate destroyed null'],
    ['drones', '2 Warrior dropped 60', '1 Warrior destroyed 30'],
    ['cargo', '1500 Shell destroyed 3000', '1 Crate destroyed 5', '> 1 Plans destroyed 0'],
    ['other', '1 Plate destroyed null'],
  ]);
});

test('everything aboard is shown exactly once', () => {
  const fields = {
    typeId: fc.nat(types.length),
    flag: fc.oneof(fc.constantFrom(5, 27), fc.nat(200)),
    isCopy: fc.boolean(),
    dropped: fc.nat(3),
    destroyed: fc.nat(3),
  };
  const items = fc.array(
    fc.record({ ...fields, contents: fc.array(fc.record(fields), { maxLength: 2 }) })
  );
  const property = fc.property(items, (aboard) => {
    const lines = baysOf(wreckOf(...aboard)).flatMap((bay) => bay.lines);
    for (const fate of ['dropped', 'destroyed']) {
      expect(sumBy(lines, (line) => (line.fate === fate ? line.quantity : 0))).toBe(
        sumBy(withContents(aboard), (each) => each[fate])
      );
    }
  });
  fc.assert(property, { seed: 1 });
});

test('the fit is written as EFT text', () => {
  expect(fitText(RIFTER, 'Mine').split('\n')).toEqual([
    '[Rifter, Mine]',
    'Plate',
    '',
    'Gun',
    'Gun, Shell',
    'New gun, New shell',
    '',
    '',
    'Warrior x3',
    '',
    '',
    'Shell x1500',
    'Crate x1',
  ]);
});

test('a hull with nothing fitted has no fit to copy', () => {
  expect(fitText(wreckOf(item('Shell', 5)), 'Mine')).toBeNull();
});
