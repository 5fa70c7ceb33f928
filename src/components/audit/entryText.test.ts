import { buildAuditEntry } from '@test/fakeServer/auditBuilders';
import { parseTime } from '@test/fakeServer/builders';
import { createI18n } from '@/i18n';
import { Formatter } from '@/utils/formatter';
import { buildEntryContext } from './entryContext';
import { buildSentence, listSummaryLines } from './entryText';
import { listFieldChanges } from './fieldChanges';

const shift = {
  unitId: 'station',
  positionId: 'paramedic',
  start: parseTime('01-11 07:00'),
  end: parseTime('01-11 19:00'),
  status: 'published',
  assigneeId: 'dana',
  notes: '',
};
const openShift = { ...shift, status: 'open', assigneeId: null };

function buildContext(action, oldValues, newValues, overrides = {}) {
  const formatter = new Formatter({
    timeZone: 'America/Chicago',
    language: 'en',
    uses24HourClock: true,
    t: createI18n('en').t,
  });
  const entry = buildAuditEntry(action, { oldValues, newValues, ...overrides });
  return buildEntryContext(entry, formatter, [
    { id: 'vacation', unit: 'hours' },
  ]);
}

describe('buildSentence', () => {
  const cover = { type: 'cover', requesterId: 'dana', counterpartId: 'theo' };

  it.each([
    ['Omar Reyes posted an open shift', 'shift.created', {}, openShift],
    [
      'Omar Reyes opened Dana Whitlock’s shift for bids',
      'shift.opened',
      shift,
      openShift,
    ],
    [
      'Omar Reyes cancelled a shift',
      'shift.cancelled',
      openShift,
      { ...openShift, status: 'cancelled' },
    ],
    [
      'Omar Reyes ordered Dana Whitlock in',
      'shift.awarded',
      openShift,
      { ...shift, assignmentKind: 'mandatory' },
    ],
    [
      'Omar Reyes approved Theo Marsh covering for Dana Whitlock',
      'swap.approved',
      {},
      cover,
    ],
    [
      'Dana Whitlock asked anyone eligible to cover a shift',
      'swap.created',
      {},
      { ...cover, counterpartId: null },
    ],
    [
      'Omar Reyes withdrew their bid',
      'bid.withdrawn',
      {},
      { memberId: 'omar' },
    ],
    [
      'Omar Reyes withdrew Dana Whitlock’s bid',
      'bid.withdrawn',
      {},
      { memberId: 'dana' },
    ],
    [
      'Omar Reyes deleted the unit {{actor}} <b>',
      'unit.deleted',
      { name: '{{actor}} <b>' },
      {},
    ],
    [
      'Omar Reyes put 12 members on the pay rule Fire',
      'pay_rule.assigned',
      {},
      { name: 'Fire', memberCount: 12 },
    ],
  ])('writes "%s"', (expectedSentence, action, oldValues, newValues) => {
    expect(buildSentence(buildContext(action, oldValues, newValues))).toBe(
      expectedSentence,
    );
  });

  it('names the members of a bulk change when the entry lists them all', () => {
    const members = [{ id: 'dana', displayName: 'Dana Whitlock' }];

    expect(
      buildSentence(
        buildContext(
          'pay_rule.assigned',
          {},
          { name: 'Fire', memberCount: 1 },
          { members },
        ),
      ),
    ).toBe('Omar Reyes put Dana Whitlock on the pay rule Fire');
  });
});

describe('listSummaryLines', () => {
  it('gives the shift and rank of an award', () => {
    const context = buildContext('shift.awarded', openShift, {
      ...shift,
      rank: 2,
      candidateCount: 5,
      criterion: 'seniority',
    });

    expect(listSummaryLines(context, true).map(({ text }) => text)).toEqual([
      'Mon, Jan 11, 07:00 – 19:00',
      'Station 1 · Paramedic',
      'No. 2 of 5 · Ranked by seniority',
    ]);
  });

  it('gives only the dates of redacted time off', () => {
    const context = buildContext(
      'time_off.approved',
      {},
      { memberId: 'dana', startDate: '2027-01-11', endDate: '2027-01-12' },
    );

    expect(listSummaryLines(context, true).map(({ text }) => text)).toEqual([
      'Jan 11 – 12',
    ]);
  });
});

describe('listFieldChanges', () => {
  it('lists only changed fields, with names and local times', () => {
    const edited = {
      ...shift,
      assigneeId: 'theo',
      end: parseTime('01-11 15:00'),
      vacatedByTimeOffId: 'request',
    };

    expect(
      listFieldChanges(buildContext('shift.assigned', shift, edited)),
    ).toEqual([
      { label: 'Assigned to', oldText: 'Dana Whitlock', text: 'Theo Marsh' },
      {
        label: 'Time',
        oldText: 'Mon, Jan 11, 07:00 – 19:00',
        text: 'Mon, Jan 11, 07:00 – 15:00',
      },
    ]);
  });

  it('shows a zero balance as an amount', () => {
    const context = buildContext(
      'pto_balance.adjusted',
      { available: 0 },
      { ptoTypeId: 'vacation', unit: 'hours', available: 96.5 },
    );

    expect(listFieldChanges(context)).toEqual([
      { label: 'Balance', oldText: '0 hours', text: '96.5 hours' },
    ]);
  });

  it('ignores the order of ids in a list', () => {
    const context = buildContext(
      'member.updated',
      { unitIds: ['station', 'harbor'] },
      { unitIds: ['harbor', 'station'] },
    );

    expect(listFieldChanges(context)).toEqual([]);
  });

  it('lists the non-empty fields of a new record', () => {
    const context = buildContext(
      'member.created',
      {},
      {
        displayName: 'Dana Whitlock',
        role: 'worker',
        unitIds: [],
        phone: null,
      },
    );

    expect(listFieldChanges(context)).toEqual([
      { label: 'Role', text: 'Worker' },
    ]);
  });
});
