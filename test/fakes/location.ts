import type {
  DevicePosition,
  LocationPermission,
} from '@/services/device/location';

export function createFakeLocation() {
  return {
    getPermission: jest.fn(async (): Promise<LocationPermission> => 'granted'),
    requestPermission: jest.fn(
      async (): Promise<LocationPermission> => 'granted',
    ),
    readPosition: jest.fn(async (): Promise<DevicePosition | null> => ({
      lat: 41.88,
      lng: -87.63,
      accuracyM: 12,
    })),
  };
}
