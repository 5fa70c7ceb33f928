/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Spanish month and weekday names are lower case except at the start of a line. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Compares without case or accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalize = (value: string): string =>
    value
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  return normalize(text).includes(normalize(search.trim()));
}
