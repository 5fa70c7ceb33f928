import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/common';
import { type ToneName, useTheme } from '@/theme';

const size = 220;
const strokeWidth = 12;
const radius = (size - strokeWidth) / 2;
const circumference = 2 * Math.PI * radius;
const circle = {
  cx: size / 2,
  cy: size / 2,
  r: radius,
  strokeWidth,
  fill: 'none',
};
// The ring has a fixed size, so its text grows less than the text around it.
const maxFontScale = 1.2;

interface ClockRingProps extends PropsWithChildren {
  label: string;
  caption: string;
  /** `fraction` runs from 0 to 1. Without progress only the track is drawn. */
  progress?: { fraction: number; tone: ToneName };
}

/** The dial of Clock. Its child is a RingFigure. */
export function ClockRing({
  label,
  caption,
  progress,
  children,
}: ClockRingProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg width={size} height={size} style={styles.arc} aria-hidden>
        <Circle {...circle} stroke={colors.border} />
        {progress && (
          <Circle
            {...circle}
            stroke={tones[progress.tone].accent}
            strokeLinecap="round"
            strokeDasharray={[
              Math.max(progress.fraction * circumference, 1),
              circumference,
            ]}
          />
        )}
      </Svg>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
      <AppText
        variant="small"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

export function RingFigure({ text }: { text: string }): ReactNode {
  const isWide = text.length > 7 || /[AP]M/.test(text);
  return (
    <AppText
      role="timer"
      variant={isWide ? 'display' : 'clock'}
      isTabular
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: size,
    height: size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { maxWidth: 150, textTransform: 'uppercase', letterSpacing: 0.5 },
  caption: { maxWidth: 156 },
});
