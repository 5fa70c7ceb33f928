import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface PeriodStepperProps {
  title: string;
  onStep: (direction: -1 | 1) => void;
  isNextDisabled?: boolean;
}

export function PeriodStepper({
  title,
  onStep,
  isNextDisabled,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        variant="section"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('common.next')}
        onPress={() => onStep(1)}
        isDisabled={isNextDisabled}
      />
    </Row>
  );
}
