import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('received messages', async ({ backend, phone, capture, context, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapButton(t('messages.title'));
  await expect(phone.getText('Updated winter')).toBeVisible();
  await capture('messages-inbox');

  // Offline, opening the message leaves the demo's copy unread.
  await context.setOffline(true);
  await phone.tapButton(/Updated winter/);
  await capture('messages-detail-offline');
});

test('sent messages', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.tapButton(t('messages.title'));
  await phone.tapTab(t('messages.sent.title'));
  await capture('messages-sent');
  await phone.tapButton(/Annual evaluations/);
  await capture('messages-detail-sender');
  await phone.tapButton(t('messages.deletion.action'));
  await capture('messages-delete');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('messages.receipts.open'));
  await capture('messages-receipts');
});

test('first message', async ({ backend, phone, capture, page, t }) => {
  const { admin, createMember } = await backend.createOrganization();
  await createMember('Dana Whitlock');
  await phone.launchAs(admin);
  await phone.tapButton(t('messages.title'));
  await capture('messages-empty');
  await phone.tapButton(t('messages.compose.title'));
  await phone.tapOption(t('members.audienceKinds.units'));
  await phone.tapButton(t('messages.compose.send'));
  await capture('messages-compose-invalid');

  await phone.tapOption(t('members.audienceKinds.all'));
  await phone.fillField(t('messages.compose.subject'), 'Bridge closed');
  await phone.fillField(
    t('messages.compose.body'),
    'Respond to the marina by Mill Road until further notice.',
  );
  const attachLabel = t('messages.attachments.add');
  await pickFile(
    phone,
    attachLabel,
    'Harbor_Street_detour_map_2027.pdf',
    '%PDF-1.4',
  );
  await pickFile(phone, attachLabel, 'Notes.txt', 'text');
  await expect(
    phone.getText(t('messages.errors.unsupported_attachment')),
  ).toBeVisible();
  await page.route('/attachments', () => undefined);
  await pickFile(phone, attachLabel, 'Hydrants.pdf', '%PDF-1.4');
  await capture('messages-compose');
});
