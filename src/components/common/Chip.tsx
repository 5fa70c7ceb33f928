import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { minTargetSize, radii, spacing, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` opens a picker and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Set when a press removes the chip's value. It names that action, and a cross replaces the chevron. */
  clearLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  clearLabel,
}: ChipProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = isSelected ? 'onSolid' : 'gray';
  return (
    <Touchable
      role={role}
      aria-label={clearLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.primary : tones.gray.fill },
        ]}
      >
        <AppText
          variant="small"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
        {role === 'button' && (
          <Icon
            name={clearLabel ? 'x' : 'chevron-down'}
            size={16}
            color={color}
          />
        )}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minTargetSize,
    minWidth: minTargetSize,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -4,
  },
  rowContent: { gap: 8, paddingHorizontal: spacing.gutter },
});
