import { buildShift, parseTime } from '@test/fakeServer/builders';
import { buildSickCallRows } from './sickCallRows';

const now = Date.parse(parseTime('01-11 05:30'));

const buildManagedShift = (overrides = {}) =>
  buildShift({ allowedActions: ['record_absence'], ...overrides });

it('lists the oncoming crew before the crew on shift', () => {
  const inProgressShift = buildManagedShift({
    start: parseTime('01-10 07:00'),
    end: parseTime('01-11 07:00'),
  });
  const upcomingShift = buildManagedShift({
    start: parseTime('01-11 07:00'),
    end: parseTime('01-12 07:00'),
  });

  expect(buildSickCallRows([inProgressShift, upcomingShift], '', now)).toEqual([
    'upcoming',
    upcomingShift,
    'inProgress',
    inProgressShift,
  ]);
});

it('omits a shift that does not allow record_absence', () => {
  expect(
    buildSickCallRows([buildShift({ allowedActions: [] })], '', now),
  ).toEqual([]);
});

it('keeps only the assignees who match the search', () => {
  const matchingShift = buildManagedShift({ assigneeName: 'José Muñoz' });

  expect(
    buildSickCallRows([buildManagedShift(), matchingShift], 'munoz', now),
  ).toEqual(['upcoming', matchingShift]);
});
