import { screen } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { OutdatedPeriodNotices } from './OutdatedPeriodNotices';

it('links to an outdated period before the previous one', async () => {
  const context = createTestContext();
  context.server.setHandler('get', '/outdated-pay-periods', () => ({
    items: [{ periodStart: '2027-01-03' }],
    nextCursor: null,
  }));
  context.server.setHandler('get', '/payroll-export-preview', () => ({
    summary: { revision: 2, omittedCount: 1 },
  }));

  await renderScreen(context, () => (
    <OutdatedPeriodNotices periodStart="2027-02-28" />
  ));

  expect(
    await screen.findByRole('button', { name: /^Open Jan\s3\s–\s16$/ }),
  ).toBeVisible();
});
