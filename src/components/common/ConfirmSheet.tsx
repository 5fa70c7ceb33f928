import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  /** Names the consequence. Children add a summary or a note field. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The write that `onConfirm` starts, for its progress and its refusal. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  mutation,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={mutation?.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={mutation?.isPending}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {!!message && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </Sheet>
  );
}
