import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { RankCriterion } from '@/services/api/schema';

/** Names what a list is ranked by: the organization's policy by default. */
export function RankCriterionRow({
  criterion,
}: {
  criterion?: RankCriterion;
}): ReactNode {
  const { t } = useTranslation();
  const { rankingPolicy } = useOrganization();
  return (
    <MetaRow
      icon="bar-chart-2"
      text={t(`bids.criteria.${criterion ?? rankingPolicy}`)}
    />
  );
}
