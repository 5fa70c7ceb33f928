import type { ComponentProps, ReactNode } from 'react';
import { Chip, Row, StepperField } from '@/components/common';

interface PresetStepperProps extends ComponentProps<typeof StepperField> {
  presets: { value: number; label: string }[];
}

/** A stepper with one chip for each common value. */
export function PresetStepper({
  presets,
  ...stepper
}: PresetStepperProps): ReactNode {
  return (
    <>
      <StepperField {...stepper} />
      <Row isWrapping gap={6} justify="center">
        {presets.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === stepper.value}
            onPress={() => stepper.onChange(value)}
          />
        ))}
      </Row>
    </>
  );
}
