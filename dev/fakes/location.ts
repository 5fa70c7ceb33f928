import {
  type DevicePosition,
  type LocationPermission,
  type LocationService,
  positionTimeoutMs,
} from '@/services/device/location';

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function readPosition(): Promise<DevicePosition | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      () => resolve(null),
      { timeout: positionTimeoutMs },
    ),
  );
}

export const browserLocation: LocationService = {
  getPermission,
  // A browser prompts on the first read of the position.
  requestPermission: () => readPosition().then(getPermission),
  readPosition,
};
