import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';

export function NoPtoTypesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentMember().role === 'admin';
  const addAction = {
    label: t('timeOff.addType'),
    onPress: () => navigation.navigate('Catalog', { kind: 'ptoTypes' }),
  };
  return (
    <EmptyState
      icon="sun"
      tone="green"
      title={t('timeOff.noTypes')}
      message={t('timeOff.noTypesHint')}
      action={isAdmin ? addAction : undefined}
    />
  );
}
