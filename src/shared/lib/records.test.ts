import { groupBy, omitByIds, sortBy, upsertById } from './records';

const A = { id: 'a', rank: 2 };
const B = { id: 'b', rank: 1 };
const C = { id: 'c', rank: 2 };

test('upsertById replaces a record at its index and appends a new one', () => {
  const editedA = { ...A, rank: 9 };

  expect(upsertById([A, B], [C, editedA])).toEqual([editedA, B, C]);
});

test('upsertById returns the same array when nothing is saved, so that nothing is written', () => {
  const records = [A, B];

  expect(upsertById(records, [])).toBe(records);
});

test('omitByIds ignores an id that no record has', () => {
  expect(omitByIds([A, B], ['a', 'z'])).toEqual([B]);
});

test('sortBy keeps the order of equal keys', () => {
  expect(sortBy([C, A, B], ({ rank }) => rank)).toEqual([B, C, A]);
});

test('groupBy keeps the order within a group', () => {
  expect(groupBy([C, B, A], ({ rank }) => String(rank)).get('2')).toEqual([C, A]);
});
