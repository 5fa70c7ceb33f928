import {
  buildOrganization,
  buildShift,
  parseTime,
} from '@test/fakeServer/builders';
import { countMinutesBetween } from '@/utils/dates';
import {
  buildNewShiftValues,
  getShiftInterval,
  toFormValues,
  toSeriesInput,
  toShiftPatch,
} from './shiftFormValues';

const organization = buildOrganization();
const { timeZone } = organization;

describe('getShiftInterval', () => {
  it.each([
    ['2027-07-02', '19:00', '09:00', 0, '07-03 09:00', 840],
    ['2027-03-13', '07:00', '07:00', 0, '03-14 07:00', 1380],
    ['2027-11-06', '07:00', '07:00', 0, '11-07 07:00', 1500],
    ['2027-01-11', '07:00', '07:00', 3, '01-15 07:00', 5760],
  ])(
    'resolves %s from %s to %s plus %d days to end at %s',
    (date, startTime, endTime, extraDayCount, expectedEnd, expectedMinutes) => {
      const values = {
        ...buildNewShiftValues(organization, date),
        startTime,
        endTime,
        extraDayCount,
      };

      const { start, end } = getShiftInterval(values, timeZone);

      expect(end).toBe(parseTime(expectedEnd));
      expect(countMinutesBetween(start, end)).toBe(expectedMinutes);
    },
  );

  it('restores the interval of a stored 60-hour shift', () => {
    const interval = {
      start: parseTime('01-11 19:00'),
      end: parseTime('01-14 07:00'),
    };

    expect(
      getShiftInterval(toFormValues(buildShift(interval), timeZone), timeZone),
    ).toEqual(interval);
  });
});

describe('toSeriesInput', () => {
  it('ignores the hidden bidding fields of an assigned shift', () => {
    const values = {
      ...toFormValues(buildShift(), timeZone),
      count: 3,
      bidCloseDate: '2027-01-10',
    };

    expect(toSeriesInput(values, timeZone)).toMatchObject({
      count: 1,
      shift: { bidCloseAt: null },
    });
  });
});

describe('toShiftPatch', () => {
  it.each([
    [{ notes: 'Rig check' }, { notes: 'Rig check' }],
    [{ status: 'open' }, { status: 'open', assigneeId: null }],
  ])('sends only what %j changes', (changedValues, expectedPatch) => {
    const initialValues = toFormValues(buildShift(), timeZone);

    expect(
      toShiftPatch(
        initialValues,
        { ...initialValues, ...changedValues },
        timeZone,
      ),
    ).toEqual(expectedPatch);
  });
});
