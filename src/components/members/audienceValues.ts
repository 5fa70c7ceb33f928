import type { Audience, Member } from '@/services/api/schema';

export const audienceKinds = ['all', 'units', 'members'] as const;

export interface AudienceValues {
  audienceKind: (typeof audienceKinds)[number];
  unitIds: string[];
  members: Member[];
}

export const defaultAudienceValues: AudienceValues = {
  audienceKind: 'all',
  unitIds: [],
  members: [],
};

/** Uses only the selection of the chosen kind. The form keeps the others, in case the user switches back. */
export function toAudience({
  audienceKind,
  unitIds,
  members,
}: AudienceValues): Audience {
  if (audienceKind === 'all') return { all: true };
  return audienceKind === 'units'
    ? { unitIds }
    : { memberIds: members.map(({ id }) => id) };
}
