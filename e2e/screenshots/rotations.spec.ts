import { test } from '../support/fixtures';
import {
  createPresetRotation,
  enrollMembers,
  interruptSecondBatch,
  startPublishing,
} from '../support/rotation';

test('published rotations', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('rotations');
  await capture('rotations-list');
  await phone.tapButton('Dispatch Pitman');
  await phone.tapButton(t('rotations.edit'));
  await capture('rotations-form');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('rotations.archive.action'));
  await capture('rotations-archive');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('rotations.publish.title'));
  await capture('rotations-preview');
  await phone.tapOption(t('rotations.publish.modes.withdraw.label'));
  await capture('rotations-withdraw');
});

test('a crew move', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('rotations');
  await phone.tapButton('Stations 24/48');
  await capture('rotations-detail');
  await phone.tapButton('Dana Whitlock');
  await phone.pickOption(
    t('rotations.move.crew'),
    t('rotations.crewName', { name: 'B' }),
  );
  await capture('rotations-move');
});

test('a first rotation', async ({ phone, backend, capture, t }) => {
  const organization = await backend.createOrganization();
  await enrollMembers(organization, 30);
  await phone.launchAs(organization.admin);
  await phone.openAdminTile('rotations');
  await capture('rotations-empty');
  await phone.tapButton(t('rotations.new'));
  await capture('rotations-presets');
  await phone.tapButton(t('rotations.presets.custom'));
  await phone
    .getText(t('rotations.errors.empty_pattern', { name: 'A' }))
    .waitFor();
  await capture('rotations-custom');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await createPresetRotation(phone, t);
  await phone.getControl('button', t('rotations.add.title')).waitFor();
  await capture('rotations-detail-empty');
  await phone.tapButton(t('rotations.add.title'));
  await phone.getControl('checkbox', t('rotations.add.selectAll')).click();
  await capture('rotations-add-members');
  await phone.tapButton(t('rotations.add.continue', { count: 30 }));
  await capture('rotations-add-crews');
  await phone.tapButton(t('common.add'));

  await interruptSecondBatch(phone);
  await startPublishing(phone, t);
  await phone
    .getText(t('rotations.publish.modes.extend.interrupted'))
    .waitFor();
  await capture('rotations-interrupted');
  await phone.tapButton(t('rotations.publish.resume'));
  await phone.getControl('button', t('common.done')).waitFor();
  await capture('rotations-published');
});
