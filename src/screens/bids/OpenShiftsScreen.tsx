import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common';

export function OpenShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('common.tabs.openShifts')} />;
}
