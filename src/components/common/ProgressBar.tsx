import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ToneName, useTheme } from '@/theme';

interface ProgressBarProps {
  /** Each fraction is a part of the whole bar, from 0 to 1. */
  segments: { fraction: number; tone: ToneName }[];
}

/** Decorative: state the figures in text beside it. */
export function ProgressBar({ segments }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ fraction, tone }, index) => (
          <View
            key={index}
            style={{
              width: `${Math.min(fraction, 1) * 100}%`,
              backgroundColor: tones[tone].accent,
            }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
