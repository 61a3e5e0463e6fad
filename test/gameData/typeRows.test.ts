import { CATEGORY } from '@/features/gameData/ids';
import { typeRows } from '@/features/gameData/typeRows';

function rowsOf(categoryId, dogma, isPublished = true) {
  const values = new Map(Object.entries(dogma).map(([id, value]) => [Number(id), value]));
  return typeRows({ id: 7, name: 'Thing ', groupId: 1, categoryId, isPublished }, values);
}

const needs = (dogma) =>
  rowsOf(CATEGORY.ship, dogma).requiredSkills.map(
    (row) => `${row.position}: ${row.skillId} at ${row.level}`
  );

test('the fifth and sixth skills go with their own levels', () => {
  expect(needs({ 1289: 50, 1290: 60, 1287: 2, 1288: 4 })).toEqual(['0: 50 at 2', '1: 60 at 4']);
});

test('level 0, a missing level and the type itself are no requirements', () => {
  expect(needs({ 182: 10, 277: 0, 183: 20, 184: 7, 279: 1 })).toEqual([]);
});

test('a skill that is listed twice counts once, at the higher level', () => {
  expect(needs({ 182: 10, 277: 1, 183: 10, 278: 4, 184: 10, 279: 2 })).toEqual(['0: 10 at 4']);
});

test('an unpublished skill keeps its name but cannot be planned', () => {
  const dogma = { 275: 3, 180: 165, 181: 166, 182: 10, 277: 1 };
  expect(rowsOf(CATEGORY.skill, dogma).skillTypes).toEqual([
    { id: 7, rank: 3, primaryAttribute: 'intelligence', secondaryAttribute: 'memory' },
  ]);
  expect(rowsOf(CATEGORY.skill, dogma, false)).toMatchObject({
    itemTypes: [{ name: 'Thing', isPublished: 0 }],
    skillTypes: [],
    requiredSkills: [],
  });
});

test('an implant has a row for each attribute that it raises', () => {
  expect(rowsOf(CATEGORY.implant, { 175: 0, 176: 3, 179: 2 }).implantBonuses).toEqual([
    { typeId: 7, attribute: 'intelligence', bonus: 3 },
    { typeId: 7, attribute: 'willpower', bonus: 2 },
  ]);
});
