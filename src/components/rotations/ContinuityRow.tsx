import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';

export function ContinuityRow({
  isContinuous,
}: {
  isContinuous: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return isContinuous ? (
    <MetaRow
      icon="check-circle"
      color="green"
      text={t('rotations.continuous')}
    />
  ) : (
    <MetaRow icon="sun" text={t('rotations.notContinuous')} />
  );
}
