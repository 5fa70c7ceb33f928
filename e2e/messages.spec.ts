import { readFile } from 'node:fs/promises';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';

const message = {
  audience: { all: true },
  subject: 'Bridge closed',
  body: 'Use Mill Road.',
};

async function fillNewMessage(phone) {
  await phone.tapButton('Messages');
  await phone.tapButton('New message');
  await phone.fillField('Subject', message.subject);
  await phone.fillField('Message', message.body);
}

test('acceptance check 12: only a member of the unit sees its message, and opening it marks it read', async ({
  backend,
  phone,
}) => {
  const { admin, createMember } = await backend.createOrganization();
  const otherUnit = await admin.post('/units', { name: 'Station 2' });
  const dana = await createMember('Dana Whitlock');
  const theo = await createMember('Theo Marsh', { unitIds: [otherUnit.id] });
  await phone.launchAs(admin);
  await fillNewMessage(phone);
  await phone.tapOption('Units');
  await phone.tapButton('Units:');
  await phone.getControl('checkbox', 'Station 1').click();
  await phone.tapButton('Done');
  await phone.tapButton('Send to 1 person');
  await expect(phone.getText('Read by 0 of 1')).toBeVisible();

  await phone.launchAs(theo);
  await phone.tapButton('Messages');
  await expect(phone.getText('No messages yet')).toBeVisible();

  await phone.launchAs(dana);
  await phone.tapButton('Messages, 1 new');
  await phone.tapButton(/Unread.*Bridge closed/);
  await expect
    .poll(async () => (await dana.get('/messages')).items[0].readBy)
    .toHaveProperty(dana.member.id);
  await phone.tapButton('Back');
  await expect(
    phone.getControl('button', /Bridge closed/),
  ).not.toHaveAccessibleName(/Unread/);
});

test('a recipient opens the file that the admin attached', async ({
  backend,
  phone,
  page,
}) => {
  const expectedContent = '%PDF-1.4 detour';
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await phone.launchAs(admin);
  await fillNewMessage(phone);
  await pickFile(phone, 'Attach a file', 'Desvío.pdf', expectedContent);
  await expect(phone.getText('PDF · 1 KB')).toBeVisible();
  await phone.tapButton('Send to 2 people');
  await expect(phone.getText('Read by 1 of 2')).toBeVisible();

  await phone.launchAs(dana);
  await phone.tapButton('Messages');
  await phone.tapButton(/Bridge closed/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tapButton('Desvío.pdf'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe(expectedContent);
});

test('a sender deletes a message for everyone', async ({ backend, phone }) => {
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await admin.post('/messages', message);
  await phone.launchAs(admin);
  await phone.tapButton('Messages');
  await phone.tapTab('Sent');
  await phone.tapButton(/Bridge closed/);

  await phone.tapButton('Delete message');
  await phone.tapButton(/^Delete$/);

  await expect(phone.getText('Nothing sent yet')).toBeVisible();
  expect((await dana.get('/messages')).items).toEqual([]);
});
