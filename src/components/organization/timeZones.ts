import moment from 'moment-timezone';

/** The zones that people in the United States know by a name other than their city, with the key of that name. */
export const regionKeysByZone = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
} as const;

export function hasRegionName(
  zone: string,
): zone is keyof typeof regionKeysByZone {
  return zone in regionKeysByZone;
}

/** Returns `selectedZone`, then the named zones, then every country's zones. Obsolete aliases are left out. */
export function listTimeZones(selectedZone: string): string[] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country));
  return [
    ...new Set([
      selectedZone,
      ...Object.keys(regionKeysByZone),
      ...countryZones.sort(),
      'UTC',
    ]),
  ];
}
