import { buildOrganization } from '@test/fakeServer/builders';
import { findPayPeriod } from './payPeriod';

it.each([
  ['2027-01-16', '2027-01-03'],
  ['2027-01-17', '2027-01-17'],
  ['2027-01-02', '2026-12-20'],
])('puts %s in the period that starts on %s', (date, expectedStartDate) => {
  expect(findPayPeriod(buildOrganization(), date).startDate).toBe(
    expectedStartDate,
  );
});

const changedCalendar = {
  payPeriodStart: '2027-01-13',
  payPeriodDays: 7,
  closedPayCalendars: [
    { payPeriodStart: '2027-01-03', payPeriodDays: 14, endDate: '2027-01-16' },
  ],
};

it.each([
  [-1, '2027-01-03', '2027-01-16'],
  [0, '2027-01-17', '2027-01-19'],
  [1, '2027-01-20', '2027-01-26'],
])(
  'finds the period at offset %i from a change of settings',
  (offset, startDate, endDate) => {
    expect(findPayPeriod(changedCalendar, '2027-01-18', offset)).toEqual({
      startDate,
      endDate,
    });
  },
);
