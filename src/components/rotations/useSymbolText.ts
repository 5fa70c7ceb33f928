import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import type { RotationCycle } from '@/services/api/schema';
import { kellyDaySymbol } from './symbols';

interface SymbolText {
  /** Fits a calendar cell. */
  label: string;
  description: string;
}

/** Returns the function that words a symbol of one of the cycle's patterns. */
export function useSymbolText({
  shiftTypes,
}: RotationCycle): (symbol: string) => SymbolText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (symbol) => {
    const shiftType = shiftTypes.find((item) => item.symbol === symbol);
    if (!shiftType)
      return symbol === kellyDaySymbol
        ? { label: symbol, description: t('rotations.kellyDay') }
        : { label: '–', description: t('rotations.dayOff') };

    const { startTime, endTime } = shiftType;
    const isOnlyFullDayType = shiftTypes.length === 1 && startTime === endTime;
    return {
      label: isOnlyFullDayType ? t('common.time.hours', { hours: 24 }) : symbol,
      description: formatter.formatTimeOfDayRange(startTime, endTime),
    };
  };
}
