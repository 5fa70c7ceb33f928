import type { Audience, Member } from '@/services/api/schema';

export const audienceKinds = ['all', 'units', 'members'] as const;

export interface ComposeValues {
  audienceKind: (typeof audienceKinds)[number];
  unitIds: string[];
  members: Member[];
  subject: string;
  body: string;
}

export const emptyComposeValues: ComposeValues = {
  audienceKind: 'all',
  unitIds: [],
  members: [],
  subject: '',
  body: '',
};

/** Uses only the selection of the chosen kind. The form keeps the others, in case the sender switches back. */
export function toAudience({
  audienceKind,
  unitIds,
  members,
}: Omit<ComposeValues, 'subject' | 'body'>): Audience {
  if (audienceKind === 'all') return { all: true };
  return audienceKind === 'units'
    ? { unitIds }
    : { memberIds: members.map(({ id }) => id) };
}
