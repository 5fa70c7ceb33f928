import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  FormScreen,
  Notice,
  SectionHeader,
  TextField,
} from '@/components/common';
import { useSavePayCodes } from '@/hooks/resources/usePayCodes';
import { useRecordName } from '@/hooks/useRecordName';
import type { ScreenProps } from '@/navigation/types';

type CodeFieldName =
  'regular' | 'overtime' | 'compTime' | `timeOff.${number}.code`;

export function PayCodesScreen({
  route: {
    params: { codes },
  },
}: ScreenProps<'PayCodes'>): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const saving = useSavePayCodes();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: codes,
  });

  const renderCodeField = (name: CodeFieldName, label: string): ReactNode => (
    <FormField key={name} control={control} name={name} isRequired>
      {(field) => (
        <TextField
          label={label}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={100}
          {...field}
        />
      )}
    </FormField>
  );

  return (
    <FormScreen
      title={t('payroll.codes.title')}
      submitLabel={t('common.save')}
      mutation={saving}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => saving.mutate(values))}
    >
      <Notice text={t('payroll.codes.hint')} />
      <Card>
        {renderCodeField('regular', t('payroll.categories.regular'))}
        {renderCodeField('overtime', t('payroll.categories.overtime'))}
        {renderCodeField('compTime', t('payroll.categories.comp_time'))}
      </Card>
      {codes.timeOff.length > 0 && (
        <>
          <SectionHeader title={t('payroll.categories.time_off')} />
          <Card>
            {codes.timeOff.map(({ ptoTypeId }, index) =>
              renderCodeField(
                `timeOff.${index}.code`,
                getRecordName(ptoTypeId),
              ),
            )}
          </Card>
        </>
      )}
    </FormScreen>
  );
}
