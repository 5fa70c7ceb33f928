import {
  deviceLocation,
  type LocationService,
} from '@/services/device/location';

export const browserLocation: LocationService = deviceLocation;
