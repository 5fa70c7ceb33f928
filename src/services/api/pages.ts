export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows `nextCursor` to the end, for a list that a date range already bounds. */
export async function loadAllPages<Item>(
  loadPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
