import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, ListRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type {
  ImportDateOrder,
  ImportDateQuestion,
} from '@/services/api/schema';

interface DateOrderCardProps {
  question: ImportDateQuestion;
  value: ImportDateOrder | undefined;
  onChange: (order: ImportDateOrder) => void;
}

export function DateOrderCard({
  question,
  value,
  onChange,
}: DateOrderCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const readings = [
    { order: 'month_first', date: question.monthFirstDate },
    { order: 'day_first', date: question.dayFirstDate },
  ] as const;

  return (
    <Card accent={value ? 'blue' : 'amber'}>
      <Column gap={4}>
        <AppText role="heading" variant="section">
          {t('imports.dateOrder.title', { value: question.value })}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('imports.dateOrder.hint')}
        </AppText>
      </Column>
      {readings.map(({ order, date }) => (
        <ListRow
          key={order}
          isCompact
          title={formatter.formatDate(date, 'withYear')}
          subtitle={t(`imports.dateOrder.${order}`)}
          selection={{ role: 'radio', isSelected: order === value }}
          onPress={() => onChange(order)}
        />
      ))}
    </Card>
  );
}
