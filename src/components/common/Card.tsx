import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  cardShadow,
  radii,
  spacing,
  type Theme,
  type ToneName,
  useStyles,
  useTheme,
} from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Colours the left border. */
  accent?: ToneName;
  isSelected?: boolean;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  accent,
  isSelected,
  onPress,
  style,
  children,
}: CardProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    accent &&
      !isSelected && [
        styles.accented,
        { borderLeftColor: tones[accent].accent },
      ],
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A gray panel inside a card or sheet, for a note or a summary. */
export function Inset({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles(createStyles).inset}>{children}</View>;
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.cardGap,
      padding: spacing.cardPadding,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    accented: { borderLeftWidth: 4, paddingLeft: spacing.cardPadding - 3 },
    selected: {
      borderColor: colors.link,
      boxShadow: `0 0 0 1px ${colors.link}`,
    },
    inset: {
      gap: 4,
      padding: 12,
      borderRadius: radii.control,
      backgroundColor: tones.gray.fill,
    },
  });
