import { parseTime } from '@test/fakeServer/builders';
import { buildPunch } from '@test/fakeServer/punchBuilders';
import { buildDefaultValues, toCorrectionInput } from './correctionForm';
import { suggestCorrection } from './correctionSubject';

const timeZone = 'America/Chicago';
const buildPunchAt = (kind, time) =>
  buildPunch({ kind, deviceTime: parseTime(time) });
const storedPunches = [
  buildPunchAt('in', '02-01 07:20'),
  buildPunchAt('out', '02-01 15:00:40'),
];
const change = { type: 'change', punchId: storedPunches[0].id, reason: '' };

function buildSuggestedInput(refused, nextRefused) {
  const subject = suggestCorrection(refused, nextRefused, storedPunches);
  return toCorrectionInput(
    buildDefaultValues(subject, timeZone, 0),
    subject,
    timeZone,
  );
}

it('proposes a refused "in" as a change of the stored "in" alone', () => {
  expect(buildSuggestedInput(buildPunchAt('in', '02-01 07:00'))).toEqual({
    ...change,
    inTime: parseTime('02-01 07:00'),
  });
});

it('proposes a refused "out" as a change of the stored "out" alone', () => {
  expect(buildSuggestedInput(buildPunchAt('out', '02-01 15:30'))).toEqual({
    ...change,
    outTime: parseTime('02-01 15:30'),
  });
});

it('proposes a refused pair that overlaps no stored pair as an addition', () => {
  expect(
    buildSuggestedInput(
      buildPunchAt('in', '02-01 04:00'),
      buildPunchAt('out', '02-01 05:30'),
    ),
  ).toEqual({
    type: 'add',
    inTime: parseTime('02-01 04:00'),
    outTime: parseTime('02-01 05:30'),
    reason: '',
  });
});

it('sends a break as an added "out" and a later "in"', () => {
  const subject = {
    pair: { punchId: 'stored', inTime: parseTime('02-01 07:00') },
  };
  const values = {
    ...buildDefaultValues(subject, timeZone, 0),
    mode: 'addBreak',
    breakStart: { date: '2027-02-01', time: '12:00' },
    breakEnd: { date: '2027-02-01', time: '12:30' },
  };

  expect(toCorrectionInput(values, subject, timeZone)).toEqual({
    type: 'add',
    outTime: parseTime('02-01 12:00'),
    inTime: parseTime('02-01 12:30'),
    reason: '',
  });
});
