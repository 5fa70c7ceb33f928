import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Field, ListRow } from '@/components/common';
import type { DayChoice } from '@/hooks/resources/useTimeOff';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { TimeOffCost } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

interface DayChoiceCardProps {
  ptoTypeId: string;
  costs: Record<DayChoice, TimeOffCost>;
  value: DayChoice;
  onChange: (value: DayChoice) => void;
}

const dayChoices: DayChoice[] = ['shiftDaysOnly', 'allDays'];

/** The question for a range that holds both shift days and days off. */
export function DayChoiceCard({
  ptoTypeId,
  costs,
  value,
  onChange,
}: DayChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { unit, formatAmount } = usePtoType(ptoTypeId);
  return (
    <Card>
      <Field label={t('timeOff.form.dayChoice')}>
        <Column
          gap={0}
          role="radiogroup"
          aria-label={t('timeOff.form.dayChoice')}
        >
          {dayChoices.map((choice) => (
            <ListRow
              key={choice}
              title={t(`timeOff.form.${choice}`)}
              subtitle={joinDetails(
                unit === 'hours' &&
                  t('common.time.days', { count: costs[choice].dayCount }),
                formatAmount(costs[choice].totalAmount),
              )}
              selection={{ role: 'radio', isSelected: choice === value }}
              onPress={() => onChange(choice)}
            />
          ))}
        </Column>
      </Field>
    </Card>
  );
}
