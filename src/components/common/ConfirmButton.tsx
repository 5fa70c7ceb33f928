import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps
  extends PropsWithChildren, Pick<ButtonProps, 'label' | 'icon'> {
  title: string;
  message: string;
  /** `label` by default. */
  confirmLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** A button that asks first. Its sheet closes on confirmation, so the screen shows the progress and any refusal. */
export function ConfirmButton({
  label,
  icon,
  confirmLabel = label,
  onConfirm,
  ...sheet
}: ConfirmButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant={sheet.isDestructive ? 'dangerLink' : 'secondary'}
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheet}
          confirmLabel={confirmLabel}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
