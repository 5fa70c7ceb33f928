import { addDays, getDate } from '@/utils/dates';
import { expect, test } from '../support/fixtures';

function getDemoDate(dayOffset) {
  return addDays(getDate(Date.now(), 'America/Chicago'), dayOffset);
}

async function openTimeOff({ phone, t }, account) {
  await phone.launchAs(account);
  await phone.tapTab(t('common.tabs.more'));
  await phone.tapButton(t('timeOff.title'));
}

test('time off as a worker', async ({ backend, phone, capture, t }) => {
  await openTimeOff({ phone, t }, await backend.signInToDemo('Worker'));
  await capture('timeOff-overview');
  await phone.tapButton('Vacation');
  await capture('timeOff-ledger');
  await phone.tapButton(t('timeOff.ledger.causes.approval'));
  await capture('timeOff-approved');
  await phone.tapButton(t('timeOff.card.cancelApproved'));
  await capture('timeOff-cancel');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('timeOff.form.title'));
  await capture('timeOff-form-empty');
  await phone.pickDate(t('timeOff.form.dates'), getDemoDate(30));
  await phone.tapDate(getDemoDate(45));
  await capture('timeOff-form-calendar');
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('timeOff.form.submit'));
  await expect(
    phone.getText(t('timeOff.errors.insufficient_balance')),
  ).toBeVisible();
  await capture('timeOff-form-refused');
  await phone.pickDateRange(
    t('timeOff.form.dates'),
    getDemoDate(30),
    getDemoDate(30),
  );
  await phone.tapOption(t('timeOff.form.partialDay'));
  await phone.fillField(t('timeOff.form.hoursPerDay'), '6');
  await expect(
    phone.getText(t('timeOff.errors.insufficient_balance')),
  ).toBeHidden();
  await capture('timeOff-form-partial');
});

test('time off as a supervisor', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Supervisor'));
  await phone.tapTab(t('common.tabs.requests'));
  await phone.scrollToRow(phone.getControl('button', 'Priya Lund'));
  await phone.tapButton('Priya Lund');
  await capture('timeOff-to-approve');
});

test('absence', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-08 05:30');
  const { admin, createMember, createShift } =
    await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await admin.post('/pto-types', { name: 'Vacation', unit: 'hours' });
  const sickType = await admin.post('/pto-types', {
    name: 'Sick',
    unit: 'hours',
  });
  await admin.post(`/members/${dana.member.id}/pto-adjustments`, {
    ptoTypeId: sickType.id,
    amount: 96,
    reason: 'Opening balance',
  });
  await createShift(dana, '01-08 07:00', '01-09 07:00');
  await phone.launchAs(admin);
  await phone.tapTab(t('schedule.orgSchedule'));
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton(t('schedule.actions.record_absence'));
  await capture('timeOff-absence');
  await phone.tapOption('Vacation');
  await phone.tapOption(t('timeOff.absence.partOfShift'));
  await capture('timeOff-absence-unpaid');
});

test('balances and accrual', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('ptoBalances');
  await capture('timeOff-balances');
  await phone.tapButton('Aisha Karim');
  await capture('timeOff-member');
  await phone.tapButton(t('timeOff.adjustment.title'));
  await phone.tapButton(t('common.save'));
  await capture('timeOff-adjustment');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('timeOff.accrual.title'));
  await capture('timeOff-policies');
  await phone.tapButton('Dispatch vacation');
  await capture('timeOff-policy');
  for (const [buttonName, state] of [
    [t('timeOff.accrual.edit'), 'form'],
    [t('timeOff.accrual.assign'), 'assignment'],
    [t('timeOff.accrual.delete'), 'delete'],
    [t('timeOff.accrual.unassign', { name: 'Ben Osei' }), 'unassign'],
  ]) {
    await phone.tapButton(buttonName);
    await capture(`timeOff-policy-${state}`);
    await phone.tapButton(t('common.close'));
  }
});

test('time off in a new organization', async ({
  backend,
  phone,
  capture,
  t,
}) => {
  const { admin } = await backend.createOrganization();
  await openTimeOff({ phone, t }, admin);
  await capture('timeOff-empty');
  await phone.tapButton(t('common.back'));
  await admin.post('/pto-types', { name: 'Vacation', unit: 'hours' });
  await phone.openAdminTile('ptoBalances');
  await phone.tapButton(t('timeOff.accrual.title'));
  await capture('timeOff-policies-empty');
});

test('all requests', async ({ backend, phone, capture, t }) => {
  const { admin } = await backend.createOrganization();
  const { id: ptoTypeId } = await admin.post('/pto-types', {
    name: 'Personal',
    unit: 'days',
  });
  await admin.post(`/members/${admin.member.id}/pto-adjustments`, {
    ptoTypeId,
    amount: 30,
    reason: 'Opening balance',
  });
  for (let dayOffset = 1; dayOffset <= 21; dayOffset++) {
    const date = getDemoDate(dayOffset);
    await admin.post('/timeoff', { ptoTypeId, startDate: date, endDate: date });
  }
  await openTimeOff({ phone, t }, admin);
  await phone.tapButton(t('timeOff.allRequests'));
  await capture('timeOff-all-requests');
});
