import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList, type QueryState, Sheet } from '@/components/common';
import type { SwapShiftOptionList } from '@/services/api/schema';
import { ShiftOptionCard } from './ShiftOptionCard';

interface ShiftOptionSheetProps {
  title: string;
  options: QueryState<SwapShiftOptionList>;
  selectedShiftId: string;
  onSelect: (shiftId: string) => void;
  onClose: () => void;
}

export function ShiftOptionSheet({
  title,
  options,
  selectedShiftId,
  onSelect,
  onClose,
}: ShiftOptionSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectShift(shiftId: string): void {
    onSelect(shiftId);
    onClose();
  }

  return (
    <Sheet hasList title={title} onClose={onClose}>
      <QueryList
        query={options}
        items={options.data?.items}
        getKey={(option) => option.shift.id}
        empty={{
          icon: 'calendar',
          title: t('requests.form.noShiftsTitle'),
          message: t('requests.form.noShiftsMessage'),
        }}
        renderItem={(option) => (
          <ShiftOptionCard
            option={option}
            selectedShiftId={selectedShiftId}
            onSelect={selectShift}
          />
        )}
      />
    </Sheet>
  );
}
