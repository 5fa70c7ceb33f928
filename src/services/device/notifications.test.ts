import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createFakeServices } from '@test/fakes';
import { FakeServer } from '@test/fakeServer';
import { createApiClient } from '../api/client';
import { devicePush } from './push';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// The module reads Platform.Version when it loads.
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
const { deviceReminders } = jest.requireActual('./reminders');

const isAndroid = Platform.OS === 'android';
const channelNames = { reminders: 'Reminders', updates: 'Updates' };
const scheduledRequests = new Map();

function buildReminder(shiftId) {
  return { shiftId, fireAt: 1_800_000_000_000, title: 'Title', body: 'Body' };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(
    async (identifier) => scheduledRequests.delete(identifier),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...scheduledRequests.values()],
  );
});

describe('deviceReminders', () => {
  it('schedules a date trigger on the reminders channel', async () => {
    await deviceReminders.replaceAll([buildReminder('shift')]);

    expect(scheduledRequests.get('shift')).toMatchObject({
      content: { title: 'Title', body: 'Body', data: { shiftId: 'shift' } },
      trigger: {
        type: 'date',
        date: 1_800_000_000_000,
        channelId: 'reminders',
      },
    });
  });

  it('cancels the reminder of a shift that is no longer listed', async () => {
    await deviceReminders.replaceAll(['first', 'second'].map(buildReminder));

    await deviceReminders.replaceAll([buildReminder('second')]);

    expect([...scheduledRequests.keys()]).toEqual(['second']);
  });

  it('leaves nothing when cancelAll overlaps a rebuild', async () => {
    await Promise.all([
      deviceReminders.replaceAll(['first', 'second'].map(buildReminder)),
      deviceReminders.cancelAll(),
    ]);

    expect(scheduledRequests.size).toBe(0);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows notifications in the foreground', async () => {
    await deviceReminders.configurePresentation(channelNames);

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it('creates channels only on Android', async () => {
    await deviceReminders.configurePresentation(channelNames);

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    );
    expect(channelIds).toEqual(isAndroid ? ['reminders', 'updates'] : []);
  });

  it('opens the exact-alarm setting only on Android', async () => {
    await deviceReminders.openExactAlarmSettings?.();

    expect(Linking.sendIntent.mock.calls).toEqual(
      isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('reads permission %j as %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await deviceReminders.getPermission()).toBe(expectedPermission);
  });

  it.each([
    [
      'APNs',
      {
        content: { data: null },
        trigger: { type: 'push', payload: { category: 'swap' } },
      },
    ],
    [
      'FCM',
      { content: { data: { category: 'swap' } }, trigger: { type: 'push' } },
    ],
  ])('consumes the %s push that launched the app', (_, request) => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request },
    });
    const listener = jest.fn();

    deviceReminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ category: 'swap' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('devicePush', () => {
  it('registers the device token with its platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({
      data: 'native-token',
    });
    const server = new FakeServer();
    server.setHandler('post', '/push-tokens', () => undefined);
    const gateway = devicePush.createGateway(
      createApiClient(createFakeServices(server)),
    );

    await gateway.register(await devicePush.getDeviceToken());

    expect(server.listRequests('post', '/push-tokens')[0].body).toEqual({
      token: 'native-token',
      platform: Platform.OS,
    });
  });
});
