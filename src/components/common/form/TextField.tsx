import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, useTheme } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Field, type FieldProps } from './Field';

type ForwardedProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
>;

interface InputProps extends ForwardedProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  icon?: IconName;
  ref?: Ref<NativeTextInput>;
}

function Input({
  label,
  onChange,
  icon,
  error,
  ...props
}: InputProps & Pick<FieldProps, 'error'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error}
        error={!!error}
        onChangeText={onChange}
        // iOS scrolls a multiline input clear of the keyboard only when the input itself does not scroll.
        scrollEnabled={props.multiline ? false : undefined}
        placeholderTextColor={colors.secondaryText}
        outlineStyle={styles.outline}
        contentStyle={[
          icon && styles.contentAfterIcon,
          props.multiline && styles.multilineContent,
        ]}
        style={[
          { backgroundColor: colors.surface },
          !props.multiline && styles.singleLine,
        ]}
        {...props}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} />
        </View>
      )}
    </View>
  );
}

export function TextField({
  hint,
  error,
  isOptional,
  ...input
}: FieldProps & InputProps): ReactNode {
  return (
    <Field
      label={input.label}
      hint={hint}
      error={error}
      isOptional={isOptional}
    >
      <Input error={error} {...input} />
    </Field>
  );
}

export function SearchField(
  props: Pick<InputProps, 'label' | 'value' | 'onChange'>,
): ReactNode {
  return (
    <Input
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={80}
      returnKeyType="search"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  singleLine: { height: 50 },
  multilineContent: { minHeight: 96, paddingTop: 12, paddingBottom: 12 },
  contentAfterIcon: { marginLeft: 26 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
