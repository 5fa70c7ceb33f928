import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common';

export function NoPtoTypesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="sun"
      tone="green"
      title={t('timeOff.noTypes')}
      message={t('timeOff.noTypesHint')}
    />
  );
}
