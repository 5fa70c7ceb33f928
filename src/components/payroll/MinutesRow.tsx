import type { ReactNode } from 'react';
import { AppText, Column, Row, type TextColor } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';

interface MinutesRowProps {
  label: string;
  minutes: number;
  color?: TextColor;
}

export function MinutesRow({
  label,
  minutes,
  color,
}: MinutesRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <AppText variant="small" color={color}>
          {label}
        </AppText>
      </Column>
      <AppText variant="label" color={color}>
        {formatter.formatDuration(minutes)}
      </AppText>
    </Row>
  );
}
