import { parseTime } from '@test/fakeServer/builders';
import { buildPunch } from '@test/fakeServer/punchBuilders';
import { buildShownDays } from './timecardDays';

const storedIn = buildPunch({
  kind: 'in',
  deviceTime: parseTime('01-16 19:00:50'),
});
const timecard = {
  days: [
    {
      date: '2027-01-16',
      workedMinutes: 0,
      punches: [storedIn],
    },
  ],
};

it('closes a stored "in" with an unsent "out" of the next period', () => {
  const unsentOut = {
    clientId: 'unsent',
    kind: 'out',
    state: 'waiting',
    deviceTime: parseTime('01-17 07:00:10'),
  };

  const [day] = buildShownDays(timecard, [unsentOut], 'America/Chicago');

  expect(day).toMatchObject({
    pairs: [{ in: storedIn, out: unsentOut }],
    workedMinutes: 720,
  });
});

it('shows a punch once when it is both stored and waiting', () => {
  const { clientId, kind, deviceTime } = storedIn;

  const [day] = buildShownDays(
    timecard,
    [{ clientId, kind, deviceTime, state: 'waiting' }],
    'America/Chicago',
  );

  expect(day.pairs).toEqual([{ in: storedIn }]);
});

it("adds up a day's time-off lines", () => {
  const payLines = [
    { date: '2027-01-15', category: 'time_off', minutes: 480 },
    { date: '2027-01-16', category: 'regular', minutes: 300 },
    { date: '2027-01-16', category: 'time_off', minutes: 120 },
    { date: '2027-01-16', category: 'time_off', minutes: 60 },
  ];

  const [day] = buildShownDays(timecard, [], 'America/Chicago', payLines);

  expect(day.timeOffMinutes).toBe(180);
});
