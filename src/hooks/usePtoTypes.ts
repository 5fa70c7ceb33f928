import { useTranslation } from 'react-i18next';
import { useOrganization } from '@/contexts/MemberContext';
import type { PtoType, PtoUnit } from '@/services/api/schema';
import { sortByPtoKind } from '@/utils/pto';
import { useFormatter } from './useFormatter';

interface PtoTypeText {
  name: string;
  unit: PtoUnit;
  /** "24 hours" or "1 day". */
  formatAmount: (amount: number) => string;
}

/** The types that a new record can use, in display order. */
export function useActivePtoTypes(): PtoType[] {
  return sortByPtoKind(
    useOrganization().ptoTypes.filter(({ archived }) => !archived),
    ({ name }) => name,
  );
}

export function usePtoType(ptoTypeId: string): PtoTypeText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name = '', unit = 'hours' } =
    useOrganization().ptoTypes.find(({ id }) => id === ptoTypeId) ?? {};
  return {
    name,
    unit,
    formatAmount: (amount) =>
      t(`timeOff.amount.${unit}`, {
        count: amount,
        amount: formatter.formatNumber(amount),
      }),
  };
}
