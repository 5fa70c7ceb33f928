import type { Page } from '@/services/api/pages';

export function buildErrorResponse(
  status: number,
  code: string,
  params: Record<string, unknown> = {},
): Response {
  return Response.json({ code, reason: code, params }, { status });
}

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function findRecord<Item extends { id: string }>(
  records: Item[],
  id: string | undefined,
): Item | Response {
  return (
    records.find((record) => record.id === id) ??
    buildErrorResponse(404, 'not_found')
  );
}
