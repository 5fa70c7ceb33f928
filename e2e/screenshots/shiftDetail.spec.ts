import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from '../support/fixtures';

async function createCrew(backend, phone) {
  await phone.setClock('01-07 16:40');
  const organization = await backend.createOrganization();
  return {
    ...organization,
    dana: await organization.createMember('Dana Whitlock'),
    colleague: await organization.createMember(
      'Maximiliana Featherstonehaugh-Villanueva',
    ),
  };
}

test('open shift', async ({ backend, phone, capture, t }) => {
  const { admin, createShift, dana } = await createCrew(backend, phone);
  const shift = await createShift(null, '01-08 07:00', '01-09 07:00', {
    bidCloseAt: parseTime('01-07 20:00'),
    notes: 'Report to the training tower.',
  });
  await phone.launchAs(dana);
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(/Station 1/);
  await capture('shift-detail-open');

  await dana.post('/bids', { shiftId: shift.id });
  await expect(phone.getText(t('bids.errors.already_bid'))).toBeVisible();
  await capture('shift-detail-open-own-bid');

  await phone.launchAs(admin);
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(/Station 1/);
  await capture('shift-detail-open-approver');
});

test('credited shift', async ({ backend, phone, capture, t }) => {
  const { admin, createShift, dana, colleague } = await createCrew(
    backend,
    phone,
  );
  await admin.patch('/organization', {
    isPublicAgency: true,
    coverCreditRule: 'first_scheduled',
  });
  const shift = await createShift(colleague, '01-08 07:00', '01-09 07:00');
  const cover = await colleague.post('/swaps', {
    type: 'cover',
    requesterShiftId: shift.id,
  });
  await dana.post(`/swaps/${cover.id}/accept`);
  await admin.post(`/swaps/${cover.id}/approve`);
  await phone.launchAs(dana);
  await phone.tapButton(/Station 1/);
  await expect(
    phone.getText(
      t('schedule.detail.creditedTo', { name: colleague.member.displayName }),
    ),
  ).toBeVisible();
  await capture('shift-detail-credited');
});

test('mandatory shift', async ({ backend, phone, capture, t }) => {
  const { admin, createShift, colleague } = await createCrew(backend, phone);
  const shift = await createShift(null, '01-07 19:00', '01-08 07:00');
  await admin.post(`/shifts/${shift.id}/assign`, {
    memberId: colleague.member.id,
    kind: 'mandatory',
    reason: 'Dana did not answer.',
  });
  await phone.launchAs(admin);
  await phone.tapTab(t('schedule.orgSchedule'));
  await phone.tapButton(colleague.member.displayName);
  await capture('shift-detail-ordered-in');

  await colleague.post(`/shifts/${shift.id}/acknowledge`);
  await phone.launchAs(colleague);
  await phone.tapButton(/Station 1/);
  await capture('shift-detail-acknowledged');
});
