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
