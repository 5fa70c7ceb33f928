import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, Notice } from '@/components/common';
import { AudienceFields } from '@/components/members/AudienceFields';
import {
  defaultAudienceValues,
  toAudience,
} from '@/components/members/audienceValues';
import { useAssignAccrualMembers } from '@/hooks/resources/useAccrualPolicies';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { ScreenProps } from '@/navigation/types';

export function AccrualAssignmentScreen({
  route,
}: ScreenProps<'AccrualAssignment'>): ReactNode {
  const { t } = useTranslation();
  const { policy } = route.params;
  const assignment = useAssignAccrualMembers(policy.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: defaultAudienceValues,
  });
  const audienceKind = useWatch({ control, name: 'audienceKind' });

  return (
    <FormScreen
      title={t('timeOff.accrual.assign')}
      subtitle={policy.name}
      submitLabel={t('timeOff.accrual.submitAssignment')}
      mutation={assignment}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => assignment.mutate(toAudience(values)))}
    >
      <Card>
        <AudienceFields
          control={control}
          label={t('timeOff.accrual.scope')}
          hint={
            audienceKind === 'all' ? t('timeOff.accrual.allHint') : undefined
          }
        />
      </Card>
      <Notice
        text={t('timeOff.accrual.assignNotice', {
          type: usePtoType(policy.ptoTypeId).name,
        })}
      />
    </FormScreen>
  );
}
