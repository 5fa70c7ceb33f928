import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  Notice,
  PickerField,
  WarningNotice,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useProblemText } from '@/hooks/useProblemText';
import type { ShiftSeriesPreview } from '@/services/api/schema';
import { AssigneeSheet } from './AssigneeSheet';
import { getShiftInterval, type ShiftFormValues } from './shiftFormValues';

interface AssigneeCardProps {
  control: Control<ShiftFormValues>;
  values: ShiftFormValues;
  shiftId: string | undefined;
  preview: ShiftSeriesPreview | undefined;
}

export function AssigneeCard({
  control,
  values,
  shiftId,
  preview,
}: AssigneeCardProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const { describeConflict } = useProblemText();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { unitId, positionId } = values;
  const isOptional = values.status === 'draft';
  // RepetitionCard lists the conflicts of a series.
  const conflict = values.isRepeating
    ? undefined
    : preview?.conflicts[0]?.conflict;

  function openSheet(): void {
    if (unitId && positionId) setIsSheetOpen(true);
    else showToast('failure', t('schedule.form.choosePositionFirst'));
  }

  return (
    <Card>
      <FormField
        control={control}
        name="assignee"
        validate={(assignee, { status }) =>
          !assignee && status === 'published'
            ? t('common.errors.assignee_required')
            : undefined
        }
      >
        {({ value, onChange, ...field }) => (
          <>
            <PickerField
              {...field}
              icon="user"
              label={t('schedule.form.assignee')}
              isOptional={isOptional}
              text={value?.displayName}
              onPress={openSheet}
            />
            {isSheetOpen && (
              <AssigneeSheet
                filter={{
                  unitId,
                  positionId,
                  shiftId,
                  ...getShiftInterval(values, timeZone),
                }}
                value={value}
                onChange={onChange}
                isOptional={isOptional}
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </FormField>
      {conflict && <Notice tone="red" text={describeConflict(conflict)} />}
      <WarningNotice warnings={preview?.warnings} />
    </Card>
  );
}
