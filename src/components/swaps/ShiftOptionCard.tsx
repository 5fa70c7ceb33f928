import type { ReactNode } from 'react';
import { MetaRow } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useProblemText } from '@/hooks/useProblemText';
import type { SwapShiftOption } from '@/services/api/schema';

interface ShiftOptionCardProps {
  option: SwapShiftOption;
  selectedShiftId: string;
  onSelect: (shiftId: string) => void;
}

/** A blocked shift says why, and can still be chosen: only the server refuses a request. */
export function ShiftOptionCard({
  option: { shift, blockedReason },
  selectedShiftId,
  onSelect,
}: ShiftOptionCardProps): ReactNode {
  const { describeBlockedReason } = useProblemText();
  return (
    <ShiftCard
      shift={shift}
      badge={null}
      selection={{ role: 'radio', isSelected: shift.id === selectedShiftId }}
      onPress={() => onSelect(shift.id)}
    >
      {blockedReason && (
        <MetaRow icon="slash" text={describeBlockedReason(blockedReason)} />
      )}
    </ShiftCard>
  );
}
