import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import type { Member } from '@/services/api/schema';

/** Marks inactive members and approvers. Renders nothing for an active worker. */
export function RoleBadge({
  member: { active, role },
}: {
  member: Member;
}): ReactNode {
  const { t } = useTranslation();
  if (!active) return <Badge icon="user-x" label={t('members.inactive')} />;
  return (
    role !== 'worker' && (
      <Badge
        tone={role === 'admin' ? 'violet' : 'blue'}
        label={t(`common.roles.${role}`)}
      />
    )
  );
}
