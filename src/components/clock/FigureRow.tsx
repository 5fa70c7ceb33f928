import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Column, Row } from '@/components/common';

interface Figure {
  label: string;
  value: string;
}

export const missingValue = '—';

/** Labelled figures spread across a card, with the last one aligned to its right edge. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <Row align="flex-start" gap={6}>
      {figures.map(({ label, value }, index) => {
        const align = index === figures.length - 1 ? 'right' : undefined;
        return (
          <Column key={label} gap={2} isFlexible>
            <AppText
              variant="caption"
              color="secondaryText"
              align={align}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </AppText>
            <AppText
              variant={isNarrow ? 'label' : 'strong'}
              align={align}
              maxFontSizeMultiplier={1.4}
            >
              {value}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}
