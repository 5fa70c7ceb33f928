import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useTheme } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = spacing.cardGap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return (
    <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
