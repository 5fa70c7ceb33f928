import { parseTime } from '@test/fakeServer/builders';
import {
  buildBlock,
  buildClockStatus,
  buildPunch,
} from '@test/fakeServer/punchBuilders';
import { deriveClockState } from './clockState';

const blocks = [
  buildBlock('02-01 07:00', '02-01 15:00'),
  buildBlock('02-08 07:00', '02-09 07:00'),
];
const status = buildClockStatus(null, blocks);
const deriveAt = (now, entries, cachedStatus = status) =>
  deriveClockState(cachedStatus, entries, Date.parse(parseTime(now)));
const buildQueuedIn = (time, state = 'waiting') => ({
  kind: 'in',
  state,
  deviceTime: parseTime(time),
  serverTime: parseTime(time),
});

it.each([
  ['01-31 12:00', 'noShift'],
  ['02-01 02:59', 'farAhead'],
  ['02-01 06:49', 'early'],
  ['02-01 06:50', 'due'],
])('treats an arrival at %s as %s', (now, expectedArrival) => {
  expect(deriveAt(now, []).arrival).toBe(expectedArrival);
});

it.each([
  ['02-01 06:58', '02-01 14:59', { canReportOut: false, isMissingOut: false }],
  ['02-01 06:58', '02-01 15:00', { canReportOut: true, isMissingOut: false }],
  ['02-01 06:58', '02-01 22:59', { canReportOut: true, isMissingOut: true }],
  ['02-08 06:55', '02-08 23:30', { canReportOut: false, isMissingOut: false }],
  ['02-08 06:55', '02-09 09:01', { canReportOut: true, isMissingOut: true }],
  ['02-04 07:00', '02-08 08:00', { block: undefined, isMissingOut: true }],
])(
  'derives the state from an unsent "in" of %s at %s',
  (inTime, now, expectedState) => {
    expect(deriveAt(now, [buildQueuedIn(inTime)])).toMatchObject(expectedState);
  },
);

it('stays clocked in while the cached status predates the sent punch', () => {
  expect(
    deriveAt('02-01 08:00', [buildQueuedIn('02-01 07:00', 'sent')]).isClockedIn,
  ).toBe(true);
});

it('follows a later punch from another device', () => {
  const laterStatus = buildClockStatus(
    buildPunch({ kind: 'out', deviceTime: parseTime('02-01 15:00') }),
  );

  expect(
    deriveAt('02-01 16:00', [buildQueuedIn('02-01 07:00', 'sent')], laterStatus)
      .isClockedIn,
  ).toBe(false);
});

it('ignores a refused punch', () => {
  expect(
    deriveAt('02-01 08:00', [buildQueuedIn('02-01 07:00', 'refused')])
      .isClockedIn,
  ).toBe(false);
});
