import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { CalendarSubscriptionScreen } from './CalendarSubscriptionScreen';

async function renderNewLink() {
  const context = createTestContext();
  context.server.setHandler('get', '/calendar-subscription', () => ({
    isActive: false,
    lastFetchedAt: null,
  }));
  context.server.setHandler('post', '/calendar-subscription', () => ({
    url: 'https://turnout.test/feed.ics',
  }));
  await renderScreen(context, CalendarSubscriptionScreen);
  fireEvent.press(await screen.findByText('Create my link'));
  await screen.findByText('https://turnout.test/feed.ics');
  return context;
}

it('opens the address as a webcal link', async () => {
  const { services } = await renderNewLink();

  fireEvent.press(screen.getByText('Open in my calendar'));

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'webcal://turnout.test/feed.ics',
  );
});

it('says what to do when no app opens webcal links', async () => {
  const { services } = await renderNewLink();
  services.links.openUrl.mockRejectedValue(
    new Error('no handler for scheme webcal'),
  );

  fireEvent.press(screen.getByText('Open in my calendar'));

  expect(
    await screen.findByText(/No app on this phone opens calendar links/),
  ).toBeVisible();
});
