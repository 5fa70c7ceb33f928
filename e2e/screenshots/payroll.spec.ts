import { parseTime } from '@test/fakeServer/builders';
import { test } from '../support/fixtures';
import {
  createCorrectionAfterExport,
  createWorkedShift,
} from '../support/payroll';
import { createPunch } from '../support/punches';

const period = '2027-01-03';

test('own hours', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapTab(t('common.tabs.clock'));
  await phone.tapButton(t('clock.timecard.title'));
  await phone.getText(t('payroll.detail.title')).waitFor();
  await capture('payroll-timecard');
  await phone.tapButton(t('payroll.compTime.title'));
  await phone.tapOption(t('payroll.compTime.choices.part'));
  await capture('payroll-comp-time');
});

test('rules', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('payRules');
  await capture('payroll-rules');
  await phone.tapButton('Fire crews');
  await capture('payroll-rule');
  await phone.tapButton(t('payroll.rules.archive'));
  await phone.tapButton(t('payroll.rules.archive'));
  await phone.getText(t('payroll.errors.pay_rule_in_use')).waitFor();
  await capture('payroll-rule-archive');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('payroll.assignment.title'));
  await capture('payroll-rule-assignment');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('payroll.rules.edit'));
  await capture('payroll-rule-form');
});

test('a timecard that changed after its export', async ({
  phone,
  backend,
  capture,
  t,
}) => {
  await phone.setClock('01-02 09:00');
  const organization = await backend.createOrganization();
  const { admin, createMember, createShift } = organization;
  await admin.patch(`/members/${admin.member.id}`, {
    displayName: 'Grace Okafor',
  });
  await admin.patch('/organization', {
    isPublicAgency: true,
    coverCreditRule: 'first_scheduled',
  });
  const dana = await createMember('Dana Whitlock');
  const theo = await createMember('Theo Marsh');
  const shift = await createShift(dana, '01-12 07:00', '01-13 07:00');
  const cover = await dana.post('/swaps', {
    type: 'cover',
    requesterShiftId: shift.id,
    counterpartId: theo.member.id,
  });
  await theo.post(`/swaps/${cover.id}/accept`);
  await admin.post(`/swaps/${cover.id}/approve`);

  await phone.setClock('01-18 09:00');
  await createWorkedShift(organization, dana, '01-02 07:00', '01-03 07:00');
  await createWorkedShift(organization, dana, '01-05 07:00', '01-06 07:00');
  const outPunch = await createWorkedShift(
    organization,
    dana,
    '01-08 07:00',
    '01-09 07:00',
  );
  await createWorkedShift(
    organization,
    await createMember('Alexandria Montgomery-Featherstonehaugh'),
    '01-06 07:00',
    '01-07 07:00',
  );
  await createPunch(theo, 'in', '01-14 07:00');
  await admin.post('/timecards/approve', { period, memberId: dana.member.id });
  await admin.post('/payroll-exports', { period });
  await admin.post('/corrections', {
    type: 'change',
    memberId: dana.member.id,
    punchId: outPunch.id,
    outTime: parseTime('01-09 09:30'),
    reason: 'Late call',
  });

  await phone.launchAs(admin);
  await phone.openAdminTile('timecards');
  await capture('payroll-team');
  await phone.tapButton(t('payroll.team.approveClean', { count: 1 }));
  await capture('payroll-team-approve');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton('Dana Whitlock');
  await capture('payroll-timecard-changed');
  await phone.tapButton(t('payroll.detail.title'));
  await capture('payroll-counted');

  await admin.post('/timecards/approve', { period, memberId: dana.member.id });
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('payroll.exports.title'));
  await capture('payroll-exports');
  await phone.tapButton(t('payroll.exports.createRevision'));
  await capture('payroll-export-confirm');
  await phone.tapButton(t('payroll.exports.confirm'));
  await phone.getText(t('payroll.exports.shareCsv')).waitFor();
  await capture('payroll-export-revision');
});

test('an exported period', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('payrollExports');
  await capture('payroll-exports-complete');
  await phone.tapButton(t('payroll.codes.title'));
  await capture('payroll-codes');
});

test('no exports', async ({ phone, backend, capture }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.openAdminTile('payrollExports');
  await capture('payroll-exports-empty');
});

test('hours from the schedule', async ({ phone, backend, capture, t }) => {
  await phone.setClock('01-12 09:00');
  const { admin, createMember, createShift } =
    await backend.createOrganization();
  const [defaultRule] = (await admin.get('/pay-rules')).items;
  await admin.send('PUT', `/pay-rules/${defaultRule.id}`, {
    ...defaultRule,
    hoursSource: 'schedule',
  });
  const dana = await createMember('Dana Whitlock');
  await createShift(dana, '01-04 07:00', '01-06 07:00');
  await createShift(dana, '01-10 07:00', '01-11 07:00');
  await createShift(dana, '01-14 07:00', '01-15 07:00');
  await phone.launchAs(dana);
  await phone.tapTab(t('common.tabs.clock'));
  await phone.tapButton(t('clock.timecard.title'));
  await capture('payroll-timecard-scheduled');
});

test('a change after the previous export', async ({
  backend,
  phone,
  capture,
  t,
}) => {
  const { admin } = await createCorrectionAfterExport(backend, phone);
  await phone.launchAs(admin);
  await phone.openAdminTile('timecards');
  await phone
    .getControl(
      'button',
      t('payroll.outdatedPeriod.open', { dates: '' }).trim(),
    )
    .waitFor();
  await capture('payroll-previous-period');
});

test('time off that may be overpaid', async ({ backend, phone, capture }) => {
  await phone.setClock('01-18 09:00');
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  const { id: ptoTypeId } = await admin.post('/pto-types', {
    name: 'Vacation',
    unit: 'days',
  });
  const memberPath = `/members/${dana.member.id}`;
  await admin.post(`${memberPath}/pto-adjustments`, {
    ptoTypeId,
    amount: 2,
    reason: 'Opening balance',
  });
  const request = await dana.post('/timeoff', {
    ptoTypeId,
    startDate: '2027-01-11',
    endDate: '2027-01-12',
  });
  await admin.post(`/timeoff/${request.id}/approve`);
  await createPunch(dana, 'in', '01-11 07:00');
  await createPunch(dana, 'out', '01-11 15:00');
  await admin.send('PATCH', memberPath, { active: false });

  await phone.launchAs(admin);
  await phone.openAdminTile('timecards');
  await phone.tapButton('Dana Whitlock');
  await capture('payroll-timecard-time-off');
});
