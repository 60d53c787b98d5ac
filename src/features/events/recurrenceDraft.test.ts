import { buildRecurrence } from '../../../test/fixtures/records';
import {
  createRecurrenceDraft,
  createRecurrenceDraftSchema,
  type RecurrenceDraft,
} from './recurrenceDraft';

const TUESDAY = '2027-03-02';

const parseDraft = (fields: Partial<RecurrenceDraft>) =>
  createRecurrenceDraftSchema(TUESDAY).safeParse({
    ...createRecurrenceDraft(null, TUESDAY),
    ...fields,
  });

test('starts as weekly on the weekday of the start', () => {
  expect(parseDraft({}).data).toEqual(buildRecurrence());
});

test('reads numbers with surrounding spaces', () => {
  const { data } = parseDraft({ interval: ' 2 ', endType: 'count', count: '4 ' });

  expect(data).toMatchObject({ interval: 2, count: 4 });
});

test('ignores invalid fields that the frequency and the ending do not use', () => {
  expect(parseDraft({ freq: 'daily', weekdays: [], count: 'x' }).success).toBe(true);
});

test('keeps the 31st of a series that starts in a shorter month', () => {
  const recurrence = buildRecurrence({ freq: 'monthly', weekdays: [], dayOfMonth: 31 });
  const draft = createRecurrenceDraft(recurrence, '2027-04-30');

  expect(createRecurrenceDraftSchema('2027-04-30').parse(draft)).toEqual(recurrence);
});

test.each<[Partial<RecurrenceDraft>, string, string]>([
  [{ interval: '' }, 'interval', 'Enter a whole number from 1 to 99.'],
  [{ interval: '1.5' }, 'interval', 'Enter a whole number from 1 to 99.'],
  [{ interval: '100' }, 'interval', 'Enter a whole number from 1 to 99.'],
  [{ endType: 'count', count: '501' }, 'count', 'Enter a whole number from 1 to 500.'],
  [{ weekdays: [] }, 'weekdays', 'Choose at least one day.'],
  [{ endType: 'until', until: '2027-03-01' }, 'until', 'The repeat ends before its first date.'],
])('refuses %j with a message for %s', (fields, field, message) => {
  expect(parseDraft(fields).error?.issues).toMatchObject([{ path: [field], message }]);
});
