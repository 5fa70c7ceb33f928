import { buildShift, parseTime } from '@test/fakeServer/builders';
import { planReminders } from './reminders';

const now = Date.parse(parseTime('01-08 06:00'));

function listFireTimes(
  shifts,
  { defaultOffsetMin = 60, overrides = {}, planningTime = now } = {},
) {
  return planReminders(
    shifts,
    { defaultOffsetMin, overrides },
    planningTime,
  ).map(({ fireAt }) => new Date(fireAt).toISOString());
}

function buildShiftAt(localTime) {
  return buildShift({ start: parseTime(localTime) });
}

describe('planReminders', () => {
  it('fires at 11:30 UTC for a 12:00 UTC shift after daylight saving starts', () => {
    const shift = buildShift({ start: '2027-03-14T12:00:00Z' });
    const planningTime = Date.parse(parseTime('03-10 12:00'));

    expect(
      listFireTimes([shift], { defaultOffsetMin: 30, planningTime }),
    ).toEqual(['2027-03-14T11:30:00.000Z']);
  });

  it('leaves out a shift that starts more than 14 days ahead', () => {
    const shifts = ['01-22 06:00', '01-22 06:01'].map(buildShiftAt);

    expect(listFireTimes(shifts)).toEqual([parseTime('01-22 05:00')]);
  });

  it('leaves out a reminder whose time has passed', () => {
    expect(listFireTimes([buildShiftAt('01-08 06:45')])).toEqual([]);
  });

  it('keeps the earliest 60', () => {
    const startTimes = Array.from({ length: 70 }, (_, index) =>
      new Date(now + (index + 2) * 3_600_000).toISOString(),
    );

    const fireTimes = listFireTimes(
      startTimes.reverse().map((start) => buildShift({ start })),
    );

    expect(fireTimes).toHaveLength(60);
    expect(fireTimes[0]).toBe(parseTime('01-08 07:00'));
  });

  it('plans only overridden shifts when the default is off', () => {
    const shifts = ['01-09 07:00', '01-10 07:00'].map(buildShiftAt);

    expect(
      listFireTimes(shifts, {
        defaultOffsetMin: 0,
        overrides: { [shifts[1].id]: 120 },
      }),
    ).toEqual([parseTime('01-10 05:00')]);
  });

  it('leaves out a shift whose override is off', () => {
    const shift = buildShiftAt('01-09 07:00');

    expect(listFireTimes([shift], { overrides: { [shift.id]: 0 } })).toEqual(
      [],
    );
  });
});
