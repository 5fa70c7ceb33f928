import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from '../support/fixtures';

test('inbox of a worker', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapTab(t('common.tabs.requests'));
  await expect(phone.getText('Isaac Weller')).toBeVisible();
  await capture('requests-to-me');

  await phone.tapTab(t('requests.inbox.tabs.mine'));
  await capture('requests-mine');

  await phone.tapButton(t('requests.newRequest.title'));
  await capture('requests-new');
});

test('inbox of a supervisor', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Supervisor'));
  await phone.tapTab(t('common.tabs.requests'));
  await expect(
    phone.getControl('button', t('common.requestActions.approve')),
  ).toBeVisible();
  await capture('requests-to-approve');
});

test('swap form', async ({ backend, phone, capture, page, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapTab(t('common.tabs.requests'));
  await phone.tapButton(t('requests.newRequest.title'));
  await phone.tapButton(t('requests.form.titles.swap'));
  await capture('requests-form-empty');

  await phone.tapButton(t('requests.form.chooseShift'));
  await capture('requests-form-own-shifts');
  await phone.tapOption(/Station 1/);

  await phone.tapOption(t('requests.form.types.cover'));
  await capture('requests-form-cover');

  await phone.tapButton(t('requests.anyoneEligible'));
  await capture('requests-form-colleagues');
  await phone.fillField(t('common.search'), 'Marsh');
  await phone.tapOption('Theo Marsh');

  await phone.tapOption(t('requests.form.types.swap'));
  await page
    .getByRole('radio', { name: /Station 2/ })
    .first()
    .click();
  await capture('requests-form-swap');
});

test('blocked, denied and empty states', async ({
  backend,
  phone,
  capture,
  page,
  t,
}) => {
  await phone.setClock('01-10 21:00');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  const colleagueName = 'Maximiliana Fernández de la Cruz-Whitaker';
  const colleague = await organization.createMember(colleagueName);
  const ownShift = await organization.createShift(
    dana,
    '01-11 07:00',
    '01-12 07:00',
  );
  const colleagueShift = await organization.createShift(
    colleague,
    '01-16 07:00',
    '01-17 07:00',
  );
  const swap = await dana.post('/swaps', {
    type: 'swap',
    requesterShiftId: ownShift.id,
    counterpartId: colleague.member.id,
    counterpartShiftId: colleagueShift.id,
  });
  await colleague.post(`/swaps/${swap.id}/accept`);
  await organization.createShift(colleague, '01-11 19:00', '01-12 07:00');

  await phone.launchAs(organization.admin);
  await phone.tapTab(t('common.tabs.requests'));
  await phone.tapTab(t('requests.inbox.tabs.mine'));
  await capture('requests-empty');

  await phone.tapTab(t('requests.inbox.tabs.to_approve'));
  await phone.tapButton(t('requests.swap.titles.swap'));
  await expect(phone.getText(t('requests.detail.history'))).toBeVisible();
  await capture('requests-detail-blocked');

  await phone.tapButton(t('common.requestActions.deny'));
  await phone.fillField(
    t('common.requestConfirmations.reason'),
    'Already on the night shift that Monday. Try another date.',
  );
  await capture('requests-deny');

  await phone.tapButton(t('common.requestActions.deny'));
  await expect(phone.getText(t('requests.swap.results.deny'))).toBeVisible();
  await phone.launchAs(dana);
  await phone.tapTab(t('common.tabs.requests'));
  await phone.tapButton(t('requests.swap.titles.swap'));
  await expect(phone.getText(t('requests.detail.history'))).toBeVisible();
  await capture('requests-detail-denied');

  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('requests.newRequest.title'));
  await phone.tapButton(t('requests.form.titles.swap'));
  await phone.tapButton(t('requests.form.chooseShift'));
  await phone.tapOption(/ 11 /);
  await phone.tapButton(t('requests.form.chooseColleague'));
  await phone.tapOption(colleagueName);
  await phone.tapOption(/ 16 /);
  await phone.tapButton(t('requests.form.sendTo', { name: 'Maximiliana' }));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('requests-form-blocked');
});

test('details of a bid, time off and a correction', async ({
  backend,
  phone,
  capture,
  t,
}) => {
  await phone.setClock('01-08 06:00');
  const organization = await backend.createOrganization();
  const { admin } = organization;
  const dana = await organization.createMember('Dana Whitlock');
  const priya = await organization.createMember('Priya Lund');
  const marcus = await organization.createMember('Marcus Hale');
  const openShift = await organization.createShift(
    null,
    '01-15 19:00',
    '01-16 07:00',
  );
  await dana.post('/bids', { shiftId: openShift.id });
  await admin.patch(`/shifts/${openShift.id}`, { status: 'cancelled' });
  const { id: ptoTypeId } = await admin.post('/pto-types', {
    name: 'Vacation',
    unit: 'hours',
  });
  await admin.post(`/members/${priya.member.id}/pto-adjustments`, {
    ptoTypeId,
    amount: 120,
    reason: 'Opening balance',
  });
  await organization.createShift(priya, '01-20 07:00', '01-21 07:00');
  await priya.post('/timeoff', {
    ptoTypeId,
    startDate: '2027-01-20',
    endDate: '2027-01-20',
  });
  await marcus.post('/corrections', {
    type: 'add',
    inTime: parseTime('01-05 07:00'),
    outTime: parseTime('01-05 15:00'),
    reason: 'My phone was on the charger.',
  });
  await phone.launchAs(admin);
  await phone.tapTab(t('common.tabs.requests'));

  for (const [kind, memberName] of [
    ['correction', 'Marcus Hale'],
    ['time-off', 'Priya Lund'],
    ['bid', 'Dana Whitlock'],
  ]) {
    await phone.tapButton(memberName);
    await expect(phone.getText(t('requests.detail.history'))).toBeVisible();
    await capture(`requests-detail-${kind}`);
    await phone.tapButton(t('common.back'));
  }
});

test('closed offer', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-08 06:00');
  const { createMember, createShift } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  const theo = await createMember('Theo Marsh');
  const priya = await createMember('Priya Lund');
  const shift = await createShift(dana, '01-11 07:00', '01-12 07:00');
  const { id } = await dana.post('/swaps', {
    type: 'cover',
    requesterShiftId: shift.id,
  });
  await theo.post(`/swaps/${id}/accept`);
  await phone.launchAs(priya);
  await phone.tapButton(t('notifications.title'));
  await phone.tapButton(/Dana Whitlock/);
  await phone.getText(t('requests.detail.closedOfferTitle')).waitFor();
  await capture('requests-closed-offer');
});
