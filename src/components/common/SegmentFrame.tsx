import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface SegmentFrameProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One row's part of a card's outline, so that a card of any length is virtualized row by row. */
export function SegmentFrame({
  isFirst,
  isLast,
  style,
  children,
}: SegmentFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.segment,
        style,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: spacing.cardPadding,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      paddingTop: 4,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      marginBottom: spacing.cardGap,
      paddingBottom: 4,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
