import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate, DateRange } from '@/utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { type CalendarOptions, CalendarSheet } from './CalendarSheet';

interface DateRangeSheetProps extends CalendarOptions {
  title: string;
  value: DateRange | null;
  onChange: (value: DateRange) => void;
  onClose: () => void;
}

/** The first tap selects one day; a second tap on a later day extends the range. */
export function DateRangeSheet({
  value,
  onChange,
  ...sheet
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  function selectDate(date: CalendarDate): void {
    const isExtension =
      isChoosingEnd && value !== null && date >= value.startDate;
    onChange({
      startDate: isExtension ? value.startDate : date,
      endDate: date,
    });
    setIsChoosingEnd(!isExtension);
  }

  const footer = (
    <>
      <AppText variant="small" color="secondaryText" align="center">
        {t('common.form.rangeHint')}
      </AppText>
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </>
  );
  return (
    <CalendarSheet
      {...sheet}
      selection={value}
      onDatePress={selectDate}
      footer={footer}
    />
  );
}
