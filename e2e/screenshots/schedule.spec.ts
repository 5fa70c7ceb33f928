import { expect, test } from '../support/fixtures';

function getNextShiftPattern(t) {
  return new RegExp(
    `^(${t('schedule.next.upcoming')}|${t('schedule.next.current')})`,
    'i',
  );
}

test('worker schedules', async ({ backend, phone, page, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await expect(
    phone.getControl('button', getNextShiftPattern(t)),
  ).toBeVisible();
  await capture('schedule-agenda');

  await phone.tapButton(/Paramedic( 24h)?$/);
  await capture('schedule-detail');
  await phone.tapButton(t('common.back'));

  await phone.tapButton(
    new RegExp(`Paramedic ${t('schedule.pendingSwap.swap')}$`),
  );
  await capture('schedule-detail-pending-swap');
  await phone.tapButton(t('common.back'));

  await phone.tapOption(t('schedule.month.label'));
  await capture('schedule-month');

  await phone.tapTab(t('schedule.orgSchedule'));
  await capture('schedule-organization');

  await phone.tapButton(/\d{4}$/);
  await capture('schedule-organization-date');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('common.fields.unit'));
  await capture('schedule-organization-filter');
  await phone.tapOption('Dispatch');
  await phone.tapButton(t('common.fields.position'));
  await phone.tapOption('Captain');
  await capture('schedule-organization-no-matches');

  await phone.tapTab(t('schedule.mySchedule'));
  await phone.tapOption(t('schedule.agenda'));
  await page.context().setOffline(true);
  await capture('schedule-offline');
});

test('empty states', async ({ backend, phone, capture, t }) => {
  const { admin } = await backend.createOrganization();
  await phone.launchAs(admin);
  await expect(phone.getText(t('schedule.empty.title'))).toBeVisible();
  await capture('schedule-empty');

  await phone.tapTab(t('schedule.orgSchedule'));
  await capture('schedule-organization-empty');
});

test('shift editing', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-07 16:40');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  const theo = await organization.createMember('Theo Marsh');
  const colleague = await organization.createMember(
    'Maximiliana Featherstonehaugh-Villanueva',
  );
  await organization.createShift(dana, '01-08 07:00', '01-09 07:00');
  await organization.createShift(colleague, '01-08 19:00', '01-09 07:00');
  await organization.createShift(theo, '01-15 07:00', '01-17 07:00');
  await phone.launchAs(organization.admin);
  await phone.tapTab(t('schedule.orgSchedule'));
  await phone.tapOption(/\b8\b/);

  await phone.tapButton(
    t('schedule.organization.addShift', { date: '' }).trim(),
  );
  await capture('shift-form');
  await phone.tapButton(`${t('schedule.form.assignee')}:`);
  await capture('shift-form-assignees');
  await phone.tapOption('Theo Marsh');
  await phone.getControl('switch', t('schedule.form.repeat')).click();
  await expect(
    phone.getText(t('schedule.form.skippedDates', { count: 1 })),
  ).toBeVisible();
  await capture('shift-form-repeat');
  await phone.getControl('switch', t('schedule.form.repeat')).click();
  await phone.tapOption(t('schedule.form.statuses.open'));
  await capture('shift-form-open');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.form.discard'));

  await phone.tapButton('Dana Whitlock');
  await expect(phone.getText(t('schedule.detail.alsoWorking'))).toBeVisible();
  await capture('shift-detail-admin');
  await phone.tapButton(t('schedule.actions.cancel'));
  await capture('shift-detail-cancel');

  await phone.setClock('01-08 16:20');
  await phone.launchAs(dana);
  await expect(
    phone.getControl('button', getNextShiftPattern(t)),
  ).toBeVisible();
  await capture('schedule-shift-in-progress');
});

test('drafts', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-07 16:40');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  const theo = await organization.createMember('Theo Marsh');
  await organization.createShift(dana, '01-04 07:00', '01-05 07:00');
  await organization.createShift(theo, '01-05 07:00', '01-06 07:00');
  await organization.createShift(theo, '01-12 09:00', '01-12 17:00');
  await phone.launchAs(organization.admin);
  await phone.openAdminTile('drafts');
  await expect(phone.getText(t('schedule.drafts.empty'))).toBeVisible();
  await capture('drafts-empty');

  await organization.createShift(dana, '01-19 07:00', '01-19 19:00', {
    status: 'draft',
  });
  await organization.createShift(dana, '01-19 09:00', '01-19 17:00');
  await phone.tapButton(t('schedule.copyWeek.title'));
  await expect(phone.getText(t('schedule.copyWeek.duplicates'))).toBeVisible();
  await capture('drafts-copy-week');

  await phone.tapButton(t('schedule.copyWeek.submitDrafts'));
  await phone.getControl('checkbox', t('schedule.drafts.selectWeek')).click();
  await expect(
    phone.getText(t('schedule.copyWeek.done', { count: 2 })),
  ).toBeHidden();
  await capture('drafts-list');

  for (const action of ['publish', 'discard']) {
    await phone.tapButton(t(`schedule.drafts.${action}.label`));
    await capture(`drafts-${action}`);
    await phone.tapButton(t('common.close'));
  }

  await phone.tapButton(/Dana Whitlock/);
  await capture('drafts-detail');
});

test('time off on the schedules', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-08 06:00');
  const organization = await backend.createOrganization();
  const { admin } = organization;
  const dana = await organization.createMember('Dana Whitlock');
  const { id: ptoTypeId } = await admin.post('/pto-types', {
    name: 'Vacation',
    unit: 'hours',
  });
  await admin.post(`/members/${dana.member.id}/pto-adjustments`, {
    ptoTypeId,
    amount: 16,
    reason: 'Opening balance',
  });
  const request = await dana.post('/timeoff', {
    ptoTypeId,
    startDate: '2027-01-08',
    endDate: '2027-01-09',
  });
  await admin.post(`/timeoff/${request.id}/approve`);
  await phone.launchAs(dana);
  await expect(phone.getText('Vacation')).toBeVisible();
  await capture('schedule-time-off');

  await phone.tapTab(t('schedule.orgSchedule'));
  await capture('schedule-organization-time-off');
});
