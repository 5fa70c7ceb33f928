import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallbackScreen } from '@/components/common';
import { ShiftForm } from '@/components/shifts/form/ShiftForm';
import {
  buildNewShiftValues,
  toFormValues,
  toSeriesInput,
  toShiftPatch,
} from '@/components/shifts/form/shiftFormValues';
import { useOrganization } from '@/contexts/MemberContext';
import {
  useCreateShiftSeries,
  useUpdateShift,
} from '@/hooks/resources/useShiftEditing';
import { useShift } from '@/hooks/resources/useShifts';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import type { Shift } from '@/services/api/schema';
import { addDays, type CalendarDate } from '@/utils/dates';

export function ShiftFormScreen({
  route,
}: ScreenProps<'ShiftForm'>): ReactNode {
  const { shiftId, isOpen, date } = route.params ?? {};
  return shiftId ? (
    <ShiftLoader shiftId={shiftId} />
  ) : (
    <NewShiftForm isOpen={isOpen} date={date} />
  );
}

function NewShiftForm({
  isOpen,
  date,
}: {
  isOpen?: boolean;
  date?: CalendarDate;
}): ReactNode {
  const organization = useOrganization();
  const tomorrow = addDays(useToday(), 1);
  const shiftId = useNewRecordId();
  const create = useCreateShiftSeries();
  return (
    <ShiftForm
      initialValues={buildNewShiftValues(
        organization,
        date ?? tomorrow,
        isOpen,
      )}
      mutation={create}
      onSubmit={(values, preview) =>
        create.mutate({
          ...toSeriesInput(values, organization.timeZone, shiftId),
          // Dates are skipped only after the form has said that some will be.
          skipConflicts: !!preview?.conflicts.length,
        })
      }
    />
  );
}

function ShiftLoader({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useShift(shiftId);
  if (query.data) return <EditShiftForm shift={query.data} />;
  return (
    <FormFallbackScreen title={t('schedule.actions.edit')} query={query} />
  );
}

function EditShiftForm({ shift }: { shift: Shift }): ReactNode {
  const { timeZone } = useOrganization();
  const [initialValues] = useState(() => toFormValues(shift, timeZone));
  const update = useUpdateShift(shift.id);
  return (
    <ShiftForm
      shift={shift}
      initialValues={initialValues}
      mutation={update}
      onSubmit={(values) =>
        update.mutate(toShiftPatch(initialValues, values, timeZone))
      }
    />
  );
}
