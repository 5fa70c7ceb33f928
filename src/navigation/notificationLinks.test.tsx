import { renderAsync, screen } from '@testing-library/react-native';
import { createTestContext } from '@test/renderScreen';
import { AppProviders } from '@/contexts/AppProviders';
import { saveSession } from '@/services/sessionStore';
import { buildNotificationAction } from './notificationLinks';
import { RootNavigator } from './RootNavigator';

it.each([
  ['open_shift', 'Open Shifts'],
  ['message', 'Messages'],
  ['unknown_category', 'Notifications'],
])(
  'opens a tapped %s push on %s from a cold start',
  async (category, expectedHeading) => {
    const { server, services } = createTestContext();
    await saveSession(services, { token: 'token', memberId: server.member.id });
    services.reminders.launchData = { category };

    await renderAsync(
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>,
    );

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  },
);

it.each([
  ['shift', 'ShiftDetail', { shiftId: 'id' }],
  ['time_off', 'RequestDetail', { kind: 'time_off', id: 'id' }],
  ['event', 'EventDetail', { eventId: 'id' }],
  ['message', 'MessageDetail', { messageId: 'id' }],
])('opens a listed %s notification on %s', (recordType, name, params) => {
  expect(
    buildNotificationAction({ recordType, recordId: 'id' }).payload,
  ).toMatchObject({ name, params });
});

it('opens a summary on the screen of its category', () => {
  const summary = {
    category: 'open_shift',
    recordType: 'schedule',
    recordId: null,
  };

  expect(buildNotificationAction(summary).payload).toMatchObject({
    name: 'Tabs',
    params: { screen: 'OpenShifts' },
  });
});

it('opens the notice of outdated exports on Payroll export', () => {
  const notice = { recordType: 'payroll_export', recordId: null };

  expect(buildNotificationAction(notice).payload.name).toBe('PayrollExports');
});
