import { parseTime } from '@test/fakeServer/builders';
import { countMinutesBetween } from '@/utils/dates';
import { buildEvenStarts, buildParts } from './shiftParts';

function buildInterval(start, end) {
  return { start: parseTime(start), end: parseTime(end) };
}

it.each([
  ['01-11 19:00', '01-12 07:00', [6, 6]],
  ['01-11 07:00', '01-11 15:00', [3, 2, 3]],
  ['01-11 07:00', '01-13 07:00', [12, 12, 12, 12]],
  ['01-11 07:00', '01-11 08:00', [0.5, 0.5]],
  ['03-13 07:00', '03-14 07:00', [12, 11]],
])('splits %s to %s into %j hours', (start, end, expectedHours) => {
  const shift = buildInterval(start, end);

  const parts = buildParts(shift, buildEvenStarts(shift, expectedHours.length));

  expect(
    parts.map((part) => countMinutesBetween(part.start, part.end) / 60),
  ).toEqual(expectedHours);
});

it.each([[['01-11 19:00']], [['01-11 15:00', '01-11 11:00']]])(
  'gives no parts for the starts %j',
  (starts) => {
    const shift = buildInterval('01-11 07:00', '01-11 19:00');

    expect(buildParts(shift, starts.map(parseTime))).toBeNull();
  },
);
