import { createI18n } from '@/i18n';
import {
  countMinutesBetween,
  getDate,
  getDateRange,
  toInstant,
  toInterval,
} from './dates';
import { Formatter } from './formatter';

const timeZone = 'America/Chicago';

function createFormatter(language, uses24HourClock = true) {
  return new Formatter({
    timeZone,
    language,
    uses24HourClock,
    t: createI18n(language).t,
  });
}

it("takes an instant's date from the organization's zone", () => {
  expect(getDate('2027-01-17T01:00:00Z', timeZone)).toBe('2027-01-16');
});

it.each([
  ['2027-03-13', '07:00', '07:00', 1380],
  ['2027-11-06', '07:00', '07:00', 1500],
  ['2027-07-02', '19:00', '09:00', 840],
])(
  'measures %s from %s to %s as %i minutes',
  (date, startTime, endTime, expectedMinutes) => {
    const { start, end } = toInterval(date, startTime, endTime, timeZone);

    expect(countMinutesBetween(start, end)).toBe(expectedMinutes);
  },
);

it('resolves a repeated time to its first occurrence', () => {
  expect(toInstant('2027-11-07', '01:30', timeZone)).toBe(
    '2027-11-07T06:30:00.000Z',
  );
});

it('moves a nonexistent time forward', () => {
  expect(toInstant('2027-03-14', '02:30', timeZone)).toBe(
    '2027-03-14T08:30:00.000Z',
  );
});

it('starts the week on Sunday although the Spanish locale is loaded', () => {
  expect(getDateRange('2027-01-08', 'week')).toEqual({
    startDate: '2027-01-03',
    endDate: '2027-01-09',
  });
});

it('formats a time with the offset of its own date', () => {
  expect(createFormatter('en').formatTime('2027-03-14T12:00:00Z')).toBe(
    '07:00',
  );
});

it('marks an end on the next day, on a 12-hour phone', () => {
  expect(
    createFormatter('en', false).formatTimeRange(
      '2027-01-12T01:00:00Z',
      '2027-01-12T13:00:00Z',
    ),
  ).toBe('7:00\u00A0PM – 7:00\u00A0AM⁺¹');
});

it.each([
  ['en', 'Jun 8 – 16'],
  ['es', '8 – 16 jun'],
])('formats a date range in %s', (language, expectedText) => {
  expect(
    createFormatter(language).formatDateRange({
      startDate: '2027-06-08',
      endDate: '2027-06-16',
    }),
  ).toBe(expectedText);
});
