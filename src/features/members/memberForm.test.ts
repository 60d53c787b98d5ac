import { buildMember, SAM } from '../../../test/fixtures/records';
import { HUE_FILLS } from '../../shared/theme/memberColours';
import { createMemberFormSchema, getMemberFormValues } from './memberForm';

const parseBirthYear = (birthYear: string) =>
  createMemberFormSchema('2027-03-01').safeParse({ ...SAM, birthYear });

const suggestColour = (usedColours: string[]) =>
  getMemberFormValues(
    undefined,
    usedColours.map(colour => buildMember({ colour })),
  ).colour;

test.each([
  [' 2016 ', 2016],
  ['2027', 2027],
  [' ', null],
])('the birth year "%s" is read as %s', (text, expected) => {
  expect(parseBirthYear(text).data?.birthYear).toBe(expected);
});

test.each(['2028', '16', '2016.5', '1/2/2016', 'six'])(
  'the birth year "%s" gets a message with the allowed years',
  text => {
    expect(parseBirthYear(text).error?.issues[0].message).toBe('Enter a year from 1900 to 2027.');
  },
);

test('a new member gets an unused colour', () => {
  expect(suggestColour([HUE_FILLS.blue, HUE_FILLS.teal])).toBe(HUE_FILLS.orange);
});

test('a new member gets the least used colour once all are used', () => {
  expect(suggestColour([...Object.values(HUE_FILLS), HUE_FILLS.blue])).toBe(HUE_FILLS.teal);
});
