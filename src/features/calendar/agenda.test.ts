import { buildDose, buildEvent, buildMedicine } from '../../../test/fixtures/records';
import { buildAgenda } from './agenda';

const NOW = '2027-03-02T12:00';

const buildEventAt = (startTime, endTime, status = 'scheduled') =>
  buildEvent({ start: `2027-03-02T${startTime}`, end: `2027-03-02T${endTime}`, status });

const buildDoseAt = time => buildDose(buildMedicine(), `2027-03-02T${time}`);

const listTimes = sources => {
  const agenda = buildAgenda({ occurrences: [], openDoses: [], closedDoses: [], ...sources }, NOW);
  const getTime = ({ start }) => start.slice(11);
  return {
    remaining: agenda.remainingItems.map(getTime),
    finished: agenda.finishedItems.map(getTime),
  };
};

test('events and later doses are mixed in order of time', () => {
  const occurrences = [buildEventAt('13:00', '14:00'), buildEventAt('17:00', '18:00')];

  expect(listTimes({ occurrences, openDoses: [buildDoseAt('14:00')] }).remaining).toEqual([
    '13:00',
    '14:00',
    '17:00',
  ]);
});

test('a due dose comes before an event that is in progress', () => {
  const occurrences = [buildEventAt('09:00', '17:00')];

  expect(listTimes({ occurrences, openDoses: [buildDoseAt('11:00')] }).remaining).toEqual([
    '11:00',
    '09:00',
  ]);
});

test('an event that has ended is finished', () => {
  expect(listTimes({ occurrences: [buildEventAt('09:00', '10:00')] }).finished).toEqual(['09:00']);
});

test.each(['done', 'cancelled'])('a later event that is %s is finished', status => {
  const occurrences = [buildEventAt('17:00', '18:00', status)];

  expect(listTimes({ occurrences })).toEqual({ remaining: [], finished: ['17:00'] });
});

test('a closed dose is finished', () => {
  expect(listTimes({ closedDoses: [buildDoseAt('08:00')] }).finished).toEqual(['08:00']);
});
