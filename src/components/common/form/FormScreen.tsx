import { useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { ScrollContent } from '../ScrollContent';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps extends PropsWithChildren, ScreenHeaderProps {
  submitLabel: string;
  onSubmit: () => void;
  /** The write that `onSubmit` starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  isDirty: boolean;
  /** Replaces closing the form after the write succeeds. */
  onSaved?: () => void;
}

/** A modal form: scrolling fields, the refusal and the submit button above the keyboard, and the discard question. */
export function FormScreen({
  submitLabel,
  onSubmit,
  mutation,
  isDirty,
  onSaved,
  children,
  ...header
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const leaveForm = useEffectEvent(() => (onSaved ?? navigation.goBack)());

  // An effect, so that DiscardGuard has seen the success before the screen is removed.
  useEffect(() => {
    if (mutation.isSuccess) leaveForm();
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
      <DiscardGuard hasUnsavedChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
