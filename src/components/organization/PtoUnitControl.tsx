import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common';
import type { PtoUnit } from '@/services/api/schema';

interface PtoUnitControlProps {
  value?: PtoUnit;
  onChange: (unit: PtoUnit) => void;
}

const ptoUnits: PtoUnit[] = ['hours', 'days'];

export function PtoUnitControl({
  value = 'hours',
  onChange,
}: PtoUnitControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={ptoUnits.map((unit) => ({
        value: unit,
        label: t(`organization.ptoUnits.${unit}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
