import type { Geofence, Organization } from '@/services/api/schema';

type Coordinates = Pick<Geofence, 'lat' | 'lng'>;

interface WorkArea {
  name: string;
  geofence: Geofence;
}

const earthRadiusM = 6_371_000;

function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Lists the areas of the shifts' units, or without a shift those of the member's units and the organization. */
export function listWorkAreas(
  organization: Organization,
  shiftUnitIds: string[],
  memberUnitIds: string[],
): WorkArea[] {
  const hasShift = shiftUnitIds.length > 0;
  const units = organization.units.filter((unit) =>
    (hasShift ? shiftUnitIds : memberUnitIds).includes(unit.id),
  );
  return [...units, ...(hasShift ? [] : [organization])].flatMap((owner) => {
    const geofence = owner.geofence ?? organization.geofence;
    return geofence ? [{ name: owner.name, geofence }] : [];
  });
}

/** A preview that works offline; the server decides the exception. `outsideM` is 0 inside the area. */
export function findNearestWorkArea(
  areas: WorkArea[],
  position: Coordinates,
): { name: string; outsideM: number } | undefined {
  return areas
    .map(({ name, geofence }) => ({
      name,
      outsideM: Math.max(
        calculateDistanceM(geofence, position) - geofence.radiusM,
        0,
      ),
    }))
    .sort((first, second) => first.outsideM - second.outsideM)[0];
}
