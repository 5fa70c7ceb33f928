import type { Formatter } from '@/utils/formatter';

/** "334 m" or "1.2 km". */
export function formatDistance(
  formatter: Formatter,
  distanceM: number,
): string {
  return distanceM < 1000
    ? `${formatter.formatNumber(Math.ceil(distanceM))}\u00A0m`
    : `${formatter.formatNumber(distanceM / 1000, 1)}\u00A0km`;
}

/** "41.8800, -87.6300". */
export function formatCoordinates({
  lat,
  lng,
}: {
  lat: number;
  lng: number;
}): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
