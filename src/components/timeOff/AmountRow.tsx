import type { PropsWithChildren, ReactNode } from 'react';
import {
  AppText,
  Column,
  type IconAppearance,
  IconTile,
  Row,
} from '@/components/common';
import { useEffectiveWidth } from '@/hooks/useFontScale';

interface AmountRowProps extends PropsWithChildren, IconAppearance {
  title: string;
  subtitle?: string | null;
}

const minSideBySideWidth = 300;

/** The first line of a card. Its children, an amount and a caption, are at its right, or below it at large text sizes. */
export function AmountRow({
  icon,
  tone,
  title,
  subtitle,
  children,
}: AmountRowProps): ReactNode {
  const isStacked = useEffectiveWidth() < minSideBySideWidth;
  return (
    <>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column gap={0} isFlexible>
          <AppText variant="strong">{title}</AppText>
          {!!subtitle && (
            <AppText variant="small" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </Column>
        {!isStacked && (
          <Column gap={0} align="flex-end">
            {children}
          </Column>
        )}
      </Row>
      {isStacked && (
        <Row isWrapping align="baseline" gap={8}>
          {children}
        </Row>
      )}
    </>
  );
}
