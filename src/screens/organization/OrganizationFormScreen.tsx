import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice } from '@/components/common';
import { GeneralFields } from '@/components/organization/GeneralFields';
import { GraceFields } from '@/components/organization/GraceFields';
import { PayPeriodFields } from '@/components/organization/PayPeriodFields';
import { toSettings } from '@/components/organization/settingsValues';
import { SwapCreditFields } from '@/components/organization/SwapCreditFields';
import { useOrganization } from '@/contexts/MemberContext';
import { useUpdateOrganization } from '@/hooks/resources/useOrganizationSettings';
import type { ScreenProps } from '@/navigation/types';

const fieldsBySection = {
  general: <GeneralFields />,
  payPeriod: <PayPeriodFields />,
  grace: <GraceFields />,
  swapCredit: <SwapCreditFields />,
};

export function OrganizationFormScreen({
  route,
}: ScreenProps<'OrganizationForm'>): ReactNode {
  const { t } = useTranslation();
  const { section } = route.params;
  const mutation = useUpdateOrganization();
  // Untouched fields follow another admin's changes, so that saving does not undo them.
  const form = useForm({
    values: { settings: toSettings(useOrganization()) },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  const changed = dirtyFields.settings ?? {};

  return (
    <FormScreen
      title={t(`organization.settings.sections.${section}`)}
      submitLabel={t('common.save')}
      mutation={mutation}
      control={form.control}
      isDirty={isDirty}
      onSubmit={form.handleSubmit(({ settings }) => mutation.mutate(settings))}
    >
      <FormProvider {...form}>{fieldsBySection[section]}</FormProvider>
      {changed.timeZone && (
        <Notice tone="amber" text={t('organization.timeZone.changeWarning')} />
      )}
      {(changed.payPeriodStart || changed.payPeriodDays) && (
        <Notice tone="amber" text={t('organization.payPeriod.changeWarning')} />
      )}
    </FormScreen>
  );
}
