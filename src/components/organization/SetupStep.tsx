import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SignOutButton } from '@/components/account/SignOutButton';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorNotice,
  FormField,
  ProgressBar,
  Screen,
  ScrollContent,
  TextField,
} from '@/components/common';
import { CatalogDraftFields } from './CatalogDraftFields';
import { GeneralFields } from './GeneralFields';
import { PayPeriodFields } from './PayPeriodFields';
import { SectorFields } from './SectorFields';
import type { SetupValues } from './setupValues';
import { SwapCreditFields } from './SwapCreditFields';

interface SetupStepProps {
  stepIndex: number;
  /** The write that `onFinish` starts. */
  mutation: { isPending: boolean; error: unknown };
  onNext: () => void;
  onFinish: (values: SetupValues) => void;
}

const steps = [
  { name: 'names', fields: <NameFields /> },
  { name: 'sector', fields: <SectorFields /> },
  { name: 'units', fields: <CatalogDraftFields kind="units" /> },
  { name: 'positions', fields: <CatalogDraftFields kind="positions" /> },
  { name: 'ptoTypes', fields: <CatalogDraftFields kind="ptoTypes" /> },
  { name: 'payPeriod', fields: <PayPeriodFields /> },
  { name: 'swapCredit', fields: <SwapCreditFields /> },
] as const;

export function SetupStep({
  stepIndex,
  mutation,
  onNext,
  onFinish,
}: SetupStepProps): ReactNode {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<SetupValues>();
  const { name, fields } = steps[stepIndex] ?? steps[0];
  const stepNumber = stepIndex + 1;
  const isLastStep = stepNumber === steps.length;

  const footer = isLastStep ? (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        icon="check"
        label={t('organization.setup.finish')}
        isLoading={mutation.isPending}
        onPress={handleSubmit(onFinish)}
      />
    </>
  ) : (
    <Button label={t('common.next')} onPress={handleSubmit(onNext)} />
  );

  return (
    <Screen
      title={t('organization.setup.title')}
      subtitle={t('organization.setup.progress', {
        stepNumber,
        stepCount: steps.length,
      })}
      onBack={stepIndex === 0 ? null : undefined}
      footer={footer}
    >
      <ScrollContent>
        <ProgressBar
          segments={[{ fraction: stepNumber / steps.length, tone: 'blue' }]}
        />
        <Column gap={4} style={styles.question}>
          <AppText role="heading" variant="figure">
            {t(`organization.setup.${name}.title`)}
          </AppText>
          <AppText color="secondaryText">
            {t(`organization.setup.${name}.hint`)}
          </AppText>
        </Column>
        {fields}
      </ScrollContent>
    </Screen>
  );
}

function NameFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupValues>();
  return (
    <>
      <Card>
        <FormField control={control} name="adminName" isRequired>
          {(field) => (
            <TextField
              label={t('organization.setup.adminName')}
              icon="user"
              autoCapitalize="words"
              autoComplete="name"
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <GeneralFields />
      <SignOutButton />
    </>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: 8 } });
