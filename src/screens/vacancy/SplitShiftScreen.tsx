import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallbackScreen } from '@/components/common';
import { SplitShiftForm } from '@/components/vacancy/SplitShiftForm';
import { useShift } from '@/hooks/resources/useShifts';
import type { ScreenProps } from '@/navigation/types';
import type { Shift } from '@/services/api/schema';

export function SplitShiftScreen({
  route,
  navigation,
}: ScreenProps<'SplitShift'>): ReactNode {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const query = useShift(shiftId);

  function leaveForm(parts: Shift[]): void {
    const partIds = parts
      .filter((part) => part.allowedActions.includes('assign'))
      .map((part) => part.id);
    if (partIds[0])
      navigation.popTo('FillVacancy', { shiftId: partIds[0], partIds });
    else navigation.goBack();
  }

  if (query.data)
    return <SplitShiftForm initialShift={query.data} onSaved={leaveForm} />;
  return <FormFallbackScreen title={t('vacancy.split.title')} query={query} />;
}
