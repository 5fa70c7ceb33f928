import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  FormScreen,
  Notice,
} from '@/components/common';
import { AudienceFields } from '@/components/members/AudienceFields';
import {
  type AudienceValues,
  defaultAudienceValues,
  toAudience,
} from '@/components/members/audienceValues';
import { usePayRuleText } from '@/components/payroll/usePayRuleText';
import { useOrganization } from '@/contexts/MemberContext';
import { useAssignPayRule } from '@/hooks/resources/usePayRules';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';

export function PayRuleAssignmentScreen({
  route: {
    params: { rule },
  },
}: ScreenProps<'PayRuleAssignment'>): ReactNode {
  const { t } = useTranslation();
  const { getRuleName } = usePayRuleText();
  const currentPeriod = findPayPeriod(useOrganization(), useToday());
  const assignment = useAssignPayRule(rule.id);
  const { control, handleSubmit, formState } = useForm<
    AudienceValues & { startDate: CalendarDate }
  >({
    defaultValues: {
      ...defaultAudienceValues,
      audienceKind: 'units',
      startDate: currentPeriod.startDate,
    },
  });

  return (
    <FormScreen
      title={t('payroll.assignment.title')}
      subtitle={getRuleName(rule)}
      submitLabel={t('payroll.assignment.submit')}
      mutation={assignment}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        assignment.mutate({
          startDate: values.startDate,
          audience: toAudience(values),
        }),
      )}
    >
      <Card>
        <AudienceFields
          control={control}
          label={t('payroll.assignment.audience')}
          hint={t('payroll.assignment.audienceHint')}
        />
      </Card>
      <FormField control={control} name="startDate">
        {(field) => (
          <Card>
            <DateField
              label={t('payroll.assignment.startDate')}
              hint={t('payroll.assignment.startDateHint')}
              {...field}
            />
            {field.value < currentPeriod.startDate && (
              <Notice tone="amber" text={t('payroll.assignment.pastNotice')} />
            )}
          </Card>
        )}
      </FormField>
    </FormScreen>
  );
}
