import { parseTime } from '@test/fakeServer/builders';
import { countMinutesBetween } from '@/utils/dates';
import { buildEvenStarts, buildParts, hasLength } from './shiftParts';

const timeZone = 'America/Chicago';

function buildInterval(start, end) {
  return { start: parseTime(start), end: parseTime(end) };
}

function listPartHours(shift, starts) {
  return buildParts(shift, starts, timeZone).map(
    ({ start, end }) => countMinutesBetween(start, end) / 60,
  );
}

it.each([
  ['01-11 19:00', '01-12 07:00', [6, 6]],
  ['01-11 07:00', '01-11 15:00', [3, 2, 3]],
  ['01-11 07:00', '01-13 07:00', [12, 12, 12, 12]],
  ['01-11 07:00', '01-11 08:00', [0.5, 0.5]],
  ['03-13 07:00', '03-14 07:00', [12, 11]],
  ['11-06 07:00', '11-07 07:00', [13, 12]],
])('splits %s to %s into %j hours', (start, end, expectedHours) => {
  const shift = buildInterval(start, end);

  expect(
    listPartHours(
      shift,
      buildEvenStarts(shift, expectedHours.length, timeZone),
    ),
  ).toEqual(expectedHours);
});

it('reads a time before the start of an overnight shift as the next day', () => {
  const shift = buildInterval('01-11 07:00', '01-12 07:00');

  expect(listPartHours(shift, [{ date: '2027-01-11', time: '03:00' }])).toEqual(
    [20, 4],
  );
});

it('gives a part with no length for a time outside the shift', () => {
  const shift = buildInterval('01-11 07:00', '01-11 19:00');

  expect(
    buildParts(shift, [{ date: '2027-01-11', time: '20:00' }], timeZone).map(
      hasLength,
    ),
  ).toEqual([true, false]);
});
