import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  FormField,
  Notice,
  TextField,
  WarningNotice,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import type { ShiftSummary, Warning } from '@/services/api/schema';

interface AwardSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'children'
> {
  shift: ShiftSummary;
  warnings?: Warning[];
  /** Says who is passed over. With it, the sheet requires a reason. */
  outOfOrderText?: string;
  onConfirm: (reason: string) => void;
}

/** Confirms who gets an open shift. */
export function AwardSheet({
  shift,
  warnings,
  outOfOrderText,
  onConfirm,
  ...sheet
}: AwardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  return (
    <ConfirmSheet
      {...sheet}
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
    >
      <ShiftCard shift={shift} accent="violet" />
      <WarningNotice warnings={warnings} />
      {outOfOrderText !== undefined && (
        <>
          <Notice icon="bar-chart-2" text={outOfOrderText} />
          <FormField control={control} name="reason" isRequired>
            {(field) => (
              <TextField
                label={t('common.fields.reason')}
                hint={t('vacancy.reasonHint')}
                maxLength={500}
                {...field}
              />
            )}
          </FormField>
        </>
      )}
    </ConfirmSheet>
  );
}
