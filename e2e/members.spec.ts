import { expect, test } from './support/fixtures';

test('Members mounts only nearby rows of 2,000 members', async ({
  backend,
  phone,
  page,
}) => {
  const { admin } = await backend.createOrganization();
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...admin.member,
    id: `member-${index}`,
    displayName: `Member ${index}`,
  }));
  await page.route(
    (url) => url.pathname === '/members',
    (route) => route.fulfill({ json: { items, nextCursor: null } }),
  );
  await phone.launchAs(admin);

  await phone.openAdminTile('members');

  await expect(phone.getText('Member 5')).toBeVisible();
  expect(await page.getByText(/^Member \d+$/).count()).toBeLessThan(50);
});
