import * as Location from 'expo-location';

export interface LocationService {
  hasPermission(): Promise<boolean>;
}

export const deviceLocation: LocationService = {
  hasPermission: async () =>
    (await Location.getForegroundPermissionsAsync()).granted,
};
