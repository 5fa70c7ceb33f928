import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import type {
  DevicePosition,
  LocationPermission,
} from '@/services/device/location';

/** How often the shown position is read again, and so how long it counts as fresh. */
const positionLifetimeMs = 30_000;

export interface ClockLocation {
  /** Undefined until the phone has answered. */
  permission: LocationPermission | undefined;
  /** Undefined during the first read, and null when a read found no position. */
  position: DevicePosition | null | undefined;
  requestPermission: () => Promise<unknown>;
  refreshPosition: () => Promise<unknown>;
  readPunchPosition: () => Promise<DevicePosition | null>;
}

/**
 * Reads the permission and the position while the screen is visible, and again on each return to it.
 * Returns null, and reads nothing, unless the organization requires location.
 */
export function useClockLocation(): ClockLocation | null {
  const { location } = useServices();
  const isRequired = useOrganization().requireLocationForClock;
  const sharedOptions = { subscribed: useIsFocused(), staleTime: 0 };
  const permissionQuery = useQuery({
    ...sharedOptions,
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermission(),
    enabled: isRequired,
  });
  const positionQuery = useQuery({
    ...sharedOptions,
    queryKey: ['position'],
    queryFn: () => location.readPosition(),
    enabled: isRequired && permissionQuery.data === 'granted',
    refetchInterval: positionLifetimeMs,
  });
  if (!isRequired) return null;

  const { data: position, dataUpdatedAt, isFetching } = positionQuery;
  return {
    permission: permissionQuery.isLoadingError
      ? 'undetermined'
      : permissionQuery.data,
    position: position === null && isFetching ? undefined : position,
    requestPermission: () =>
      location.requestPermission().finally(permissionQuery.refetch),
    refreshPosition: () => positionQuery.refetch(),
    async readPunchPosition() {
      const shownPosition =
        Date.now() - dataUpdatedAt <= positionLifetimeMs ? position : null;
      return (await location.readPosition()) ?? shownPosition ?? null;
    },
  };
}

/** Prompts if needed and reads the position once, for "Use my current location". */
export function useCurrentPosition(): UseMutationResult<
  DevicePosition | 'denied' | 'unavailable',
  Error,
  void
> {
  const { location } = useServices();
  return useMutation({
    async mutationFn() {
      if ((await location.requestPermission()) !== 'granted') return 'denied';
      return (await location.readPosition()) ?? 'unavailable';
    },
  });
}
