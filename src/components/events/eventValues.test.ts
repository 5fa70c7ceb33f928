import { parseTime } from '@test/fakeServer/builders';
import { toEventInput, toEventInterval, toEventValues } from './eventValues';

const timeZone = 'America/Chicago';

it('ends an event on the next day when endTime is before startTime', () => {
  const interval = toEventInterval(
    { date: '2027-01-13', startTime: '22:00', endTime: '02:00', endDate: null },
    timeZone,
  );

  expect(interval.end).toBe(parseTime('01-14 02:00'));
});

it.each([
  ['one afternoon', '01-13 13:00', '01-13 16:00', null],
  [
    'the night that daylight saving time ends',
    '11-06 22:00',
    '11-07 06:00',
    null,
  ],
  ['two days', '01-13 08:00', '01-14 17:00', '2027-01-14'],
])(
  'keeps the times of an event over %s through the form',
  (_, start, end, expectedEndDate) => {
    const event = {
      title: 'Drill',
      unitIds: [],
      location: '',
      notes: '',
      start: parseTime(start),
      end: parseTime(end),
    };

    const values = toEventValues(event, timeZone);

    expect(values.endDate).toBe(expectedEndDate);
    expect(toEventInput(values, timeZone)).toEqual(event);
  },
);
