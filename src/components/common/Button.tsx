import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, type Theme, useTheme } from '@/theme';
import { AppText, getTextColor, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'success' | 'danger' | 'secondary' | 'link' | 'dangerLink';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

function getButtonColors({
  colors,
  tones,
}: Theme): Record<ButtonVariant | 'disabled', [fill: string, text: TextColor]> {
  return {
    primary: [colors.primary, 'onSolid'],
    success: [colors.success, 'onSolid'],
    danger: [colors.danger, 'onSolid'],
    secondary: [tones.gray.fill, 'text'],
    link: ['transparent', 'link'],
    dangerLink: ['transparent', 'red'],
    disabled: [colors.border, 'secondaryText'],
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const [backgroundColor, textColor] =
    getButtonColors(theme)[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={label}
      style={[styles.button, isLarge && styles.large, { backgroundColor }]}
    >
      {isLoading && (
        <ActivityIndicator
          size={18}
          color={getTextColor(theme, textColor)}
          aria-hidden
        />
      )}
      {!isLoading && icon && (
        <Icon name={icon} size={isLarge ? 24 : 20} color={textColor} />
      )}
      <AppText
        variant={isLarge ? 'heading' : 'strong'}
        color={textColor}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side. They stack when their labels leave no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row isWrapping>
      {Children.map(
        children,
        (child) => child && <View style={styles.rowItem}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  rowItem: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  large: { minHeight: 64, borderRadius: 20 },
});
