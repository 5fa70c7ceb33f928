import { pressButton, pressControl } from '@test/interactions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

it('moves a switch back and says why when the phone is offline', async () => {
  const context = createTestContext();
  await renderScreen(context, SettingsScreen);
  const eventSwitch = await screen.findByRole('switch', { name: /Events/ });
  await act(async () => context.services.network.setOnline(false));

  fireEvent.press(eventSwitch);

  await screen.findByText("You're offline. Reconnect and try again.");
  await waitFor(() => expect(eventSwitch).toBeChecked());
});

it('disables the default reminder while its category is off', async () => {
  await renderScreen(createTestContext(), SettingsScreen);

  fireEvent.press(await screen.findByRole('switch', { name: /My shifts/ }));

  expect(
    await screen.findByRole('button', { name: /Turn on “My shifts”/ }),
  ).toBeDisabled();
});

it('keeps sign-out available when the preferences cannot be loaded', async () => {
  const context = createTestContext();
  context.server.setError('get', '/prefs', 503, 'unavailable');

  await renderScreen(context, SettingsScreen);

  await screen.findByText("Couldn't load this");
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

it('links to the phone settings when notifications are blocked', async () => {
  const context = createTestContext();
  context.services.reminders.permission = 'blocked';
  await renderScreen(context, SettingsScreen);

  fireEvent.press(await screen.findByText('Open phone settings'));

  expect(context.services.links.openSettings).toHaveBeenCalled();
});

it('leads to the exact-alarm setting once, after permission is granted', async () => {
  const context = createTestContext();
  const { reminders } = context.services;
  reminders.permission = 'requestable';
  reminders.openExactAlarmSettings = jest.fn();
  await renderScreen(context, SettingsScreen);

  fireEvent.press(await screen.findByText('Turn on notifications'));
  fireEvent.press(await screen.findByText('Allow on-time reminders'));

  await waitFor(() =>
    expect(screen.queryByText('Allow on-time reminders')).not.toBeOnTheScreen(),
  );
  expect(reminders.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

it('applies the chosen appearance to the native interface', async () => {
  const context = createTestContext();
  await renderScreen(context, SettingsScreen);

  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');

  expect(context.services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
