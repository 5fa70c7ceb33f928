import * as Location from 'expo-location';

/** After `deniedOnce` the phone still shows its prompt; after `denied` only its settings can grant access. */
export type LocationPermission =
  'granted' | 'undetermined' | 'deniedOnce' | 'denied';

export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the phone's prompt, if the phone still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to null when no fresh position arrives within `positionTimeoutMs`. Never rejects. */
  readPosition(): Promise<DevicePosition | null>;
}

export const positionTimeoutMs = 10_000;

function toPermission({
  status,
  canAskAgain,
}: Location.LocationPermissionResponse): LocationPermission {
  return status === 'denied' && canAskAgain ? 'deniedOnce' : status;
}

function toPosition({ coords }: Location.LocationObject): DevicePosition {
  // iOS reports an unknown accuracy as a negative number, which the server would refuse.
  const hasAccuracy = coords.accuracy !== null && coords.accuracy >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: hasAccuracy ? coords.accuracy : null,
  };
}

export const deviceLocation: LocationService = {
  getPermission: () =>
    Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(toPermission),
  readPosition: () =>
    new Promise((resolve) => {
      // getCurrentPositionAsync has no timeout, and indoors it can wait indefinitely.
      const timer = setTimeout(() => resolve(null), positionTimeoutMs);
      void Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      })
        .then(toPosition)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
