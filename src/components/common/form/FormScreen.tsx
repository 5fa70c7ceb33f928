import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { ScrollContent } from '../ScrollContent';
import { runAfterSheetDismissal } from '../sheetDismissal';
import { DiscardGuard } from './DiscardGuard';

export interface FormMutation {
  isPending: boolean;
  isSuccess: boolean;
  error: unknown;
  reset?: () => void;
}

interface FormScreenProps<Values extends FieldValues>
  extends PropsWithChildren, ScreenHeaderProps {
  submitLabel: string;
  onSubmit: () => void;
  /** The write that `onSubmit` starts. */
  mutation: FormMutation;
  /** With it, a change to any of the form's values clears the refusal. */
  control?: Control<Values>;
  isDirty: boolean;
  /** Replaces closing the form after the write succeeds. */
  onSaved?: () => void;
}

/** A modal form: scrolling fields, the refusal and the submit button above the keyboard, and the discard question. */
export function FormScreen<Values extends FieldValues>({
  submitLabel,
  onSubmit,
  mutation,
  control,
  isDirty,
  onSaved,
  children,
  ...header
}: FormScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const leaveForm = useEffectEvent(() => (onSaved ?? navigation.goBack)());

  // An effect, so that DiscardGuard has seen the success before the screen is removed.
  useEffect(() => {
    if (mutation.isSuccess) return runAfterSheetDismissal(() => leaveForm());
  }, [mutation.isSuccess]);

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen kind="modal" footer={footer} {...header}>
      <ScrollContent>{children}</ScrollContent>
      {control && !!mutation.error && (
        <ValueListener control={control} onChange={mutation.reset} />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

/** Calls `onChange` when the form's values differ from those that it was mounted with. */
function ValueListener<Values extends FieldValues>({
  control,
  onChange,
}: {
  control: Control<Values>;
  onChange?: () => void;
}): null {
  const valuesHash = hashKey([useWatch({ control })]);
  const [initialHash] = useState(valuesHash);
  useEffect(() => {
    if (valuesHash !== initialHash) onChange?.();
  }, [valuesHash, initialHash, onChange]);
  return null;
}
