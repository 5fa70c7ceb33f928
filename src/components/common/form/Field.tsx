import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, type Theme, useStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const { t } = useTranslation();
  const note = error || hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={6}>
      <AppText variant="label">
        {isOptional ? t('common.form.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {!!note && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'red' : 'secondaryText'}
        >
          {note}
        </AppText>
      )}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that looks like an input and opens a sheet. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const displayedText = text || (placeholder ?? t('common.choose'));

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${displayedText}`}
        accessibilityHint={field.error}
        onPress={onPress}
        style={[styles.control, !!field.error && styles.invalid]}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText color={text ? 'text' : 'secondaryText'} style={styles.text}>
          {displayedText}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Field>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: 50,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: tones.red.text },
    text: { flex: 1 },
  });
