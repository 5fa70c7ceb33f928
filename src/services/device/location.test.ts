import * as Location from 'expo-location';
import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'deniedOnce'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await deviceLocation.getPermission()).toBe(expectedPermission);
});

it('returns the answer to the prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
  });

  expect(await deviceLocation.requestPermission()).toBe('granted');
});

it.each([
  [2400, 2400],
  [-1, null],
])(
  'returns a position of accuracy %d with accuracyM %s',
  async (accuracy, expectedAccuracyM) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 41.88, longitude: -87.63, accuracy },
    });

    expect(await deviceLocation.readPosition()).toEqual({
      lat: 41.88,
      lng: -87.63,
      accuracyM: expectedAccuracyM,
    });
  },
);

it('returns no position after 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise(() => undefined),
  );

  const position = deviceLocation.readPosition();
  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});

it('returns no position when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error('location services are disabled'),
  );

  expect(await deviceLocation.readPosition()).toBeNull();
});
