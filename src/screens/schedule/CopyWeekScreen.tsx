import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Field,
  FormField,
  FormScreen,
  MultiSelectField,
  Notice,
  PeriodStepper,
  Skeleton,
  StatCards,
  SwitchRow,
  toRecordOptions,
} from '@/components/common';
import { PlanConflictNotice } from '@/components/shifts/PlanConflictNotice';
import { useOrganization } from '@/contexts/MemberContext';
import { useCopyWeek, useWeekCopyPreview } from '@/hooks/resources/useWeekCopy';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useProblemText } from '@/hooks/useProblemText';
import type { ScreenProps } from '@/navigation/types';
import type { WeekCopyInput } from '@/services/api/schema';
import { addDays, getDateRange } from '@/utils/dates';

const weekFieldNames = ['sourceStartDate', 'targetStartDate'] as const;

export function CopyWeekScreen({
  navigation,
}: ScreenProps<'CopyWeek'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { units } = useOrganization();
  const { startDate } = getDateRange(useToday(), 'week');
  const { control, handleSubmit, formState } = useForm<Required<WeekCopyInput>>(
    {
      defaultValues: {
        sourceStartDate: startDate,
        targetStartDate: addDays(startDate, 7),
        unitIds: [],
        publish: false,
      },
    },
  );
  const [sourceStartDate, targetStartDate, unitIds, publish] = useWatch({
    control,
    name: [...weekFieldNames, 'unitIds', 'publish'],
  });
  const copy = useCopyWeek();

  return (
    <FormScreen
      title={t('schedule.copyWeek.title')}
      submitLabel={t(
        publish
          ? 'schedule.copyWeek.submitPublished'
          : 'schedule.copyWeek.submitDrafts',
      )}
      mutation={copy}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => copy.mutate(values))}
      onSaved={publish ? undefined : () => navigation.popTo('Drafts')}
    >
      {weekFieldNames.map((name) => (
        <Card key={name}>
          <FormField control={control} name={name}>
            {({ value, onChange }) => (
              <Field label={t(`schedule.copyWeek.${name}`)}>
                <PeriodStepper
                  title={formatter.formatDateRange(getDateRange(value, 'week'))}
                  onStep={(direction) =>
                    onChange(addDays(value, 7 * direction))
                  }
                />
              </Field>
            )}
          </FormField>
        </Card>
      ))}
      <Card>
        <FormField control={control} name="unitIds">
          {(field) => (
            <MultiSelectField
              label={t('common.fields.units')}
              placeholder={t('common.fields.allUnits')}
              options={toRecordOptions(units)}
              {...field}
            />
          )}
        </FormField>
        <Divider />
        <FormField control={control} name="publish">
          {({ value, onChange }) => (
            <SwitchRow
              isCompact
              title={t('schedule.copyWeek.publish')}
              subtitle={t('schedule.copyWeek.publishHint')}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Card>
      {!copy.isSuccess && (
        <WeekCopyPreview
          input={{ sourceStartDate, targetStartDate, unitIds }}
        />
      )}
    </FormScreen>
  );
}

function WeekCopyPreview({ input }: { input: WeekCopyInput }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { describeError } = useProblemText();
  const { data, error } = useWeekCopyPreview(input);
  if (error) return <Notice tone="red" text={describeError(error)} />;
  if (!data) return <Skeleton blockHeights={[74]} rowCount={0} />;

  const { shiftCount, duplicateCount, conflicts } = data;
  if (shiftCount + duplicateCount === 0)
    return <Notice text={t('schedule.copyWeek.emptySource')} />;
  return (
    <>
      <StatCards
        stats={[
          {
            label: t('schedule.copyWeek.newShifts'),
            value: formatter.formatNumber(shiftCount),
            color: 'link',
          },
          {
            label: t('schedule.copyWeek.duplicates'),
            value: formatter.formatNumber(duplicateCount),
          },
          {
            label: t('schedule.copyWeek.conflicts'),
            value: formatter.formatNumber(conflicts.length),
            color: conflicts.length > 0 ? 'amber' : 'text',
          },
        ]}
      />
      <PlanConflictNotice
        summary={t('schedule.copyWeek.unassignedCopies', {
          count: conflicts.length,
        })}
        conflicts={conflicts}
      />
    </>
  );
}
