import type { Organization } from '@/services/api/schema';

export type Settings = Pick<
  Organization,
  | 'name'
  | 'timeZone'
  | 'payPeriodStart'
  | 'payPeriodDays'
  | 'clockGraceMin'
  | 'isPublicAgency'
  | 'swapCreditRule'
  | 'coverCreditRule'
>;

/** The part of a form that the settings fields edit. They read it from the surrounding FormProvider. */
export interface SettingsValues {
  settings: Settings;
}

export function toSettings(organization: Organization): Settings {
  const { name, timeZone, payPeriodStart, payPeriodDays, clockGraceMin } =
    organization;
  const { isPublicAgency, swapCreditRule, coverCreditRule } = organization;
  return {
    name,
    timeZone,
    payPeriodStart,
    payPeriodDays,
    clockGraceMin,
    isPublicAgency,
    swapCreditRule,
    coverCreditRule,
  };
}
