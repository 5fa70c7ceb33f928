import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconTile,
  ListRow,
  type ListRowProps,
} from '@/components/common';
import { useMemberSummary } from '@/components/members/useMemberSummary';
import type { SwapColleagueOption } from '@/services/api/schema';

interface ColleagueRowProps extends Pick<
  ListRowProps,
  'onPress' | 'selection' | 'subtitle'
> {
  /** Null stands for anyone eligible. */
  colleague: SwapColleagueOption | null;
}

export function ColleagueRow({
  colleague,
  subtitle,
  ...row
}: ColleagueRowProps): ReactNode {
  const { t } = useTranslation();
  const getMemberSummary = useMemberSummary();
  if (!colleague)
    return (
      <ListRow
        leading={<IconTile icon="users" tone="violet" />}
        title={t('requests.anyoneEligible')}
        subtitle={t('requests.form.anyoneEligibleHint')}
        {...row}
      />
    );
  return (
    <ListRow
      leading={<Avatar name={colleague.displayName} size={44} />}
      title={colleague.displayName}
      subtitle={subtitle ?? getMemberSummary(colleague)}
      {...row}
    />
  );
}
