import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import type { RotationCycle } from '@/services/api/schema';
import { useTheme } from '@/theme';
import { dayOffSymbol, getSymbolTone, kellyDaySymbol } from './symbols';

const daysPerRow = 14;

/** Decorative: the first crew's pattern, repeated to fill its last row. */
export function PatternStrip({ cycle }: { cycle: RotationCycle }): ReactNode {
  const { tones } = useTheme();
  const pattern = cycle.crews[0]?.pattern ?? '';
  const dayCount = Math.ceil(pattern.length / daysPerRow) * daysPerRow;
  return (
    <View aria-hidden style={styles.strip}>
      {[...pattern.padEnd(dayCount, pattern)].map((symbol, index) => {
        const tone = getSymbolTone(cycle, symbol);
        const isDayOff = symbol === dayOffSymbol;
        const hasLetter =
          symbol === kellyDaySymbol ||
          (!isDayOff && cycle.shiftTypes.length > 1);
        return (
          <View key={index} style={styles.column}>
            <View
              style={[
                styles.day,
                {
                  backgroundColor:
                    tones[tone][isDayOff || hasLetter ? 'fill' : 'accent'],
                },
              ]}
            >
              {hasLetter && (
                <AppText
                  variant="caption"
                  weight="semibold"
                  color={tone}
                  maxFontSizeMultiplier={1}
                >
                  {symbol}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -1.5 },
  // Rounded down, so that a row never wraps early.
  column: { width: '7.14%', padding: 1.5 },
  day: {
    height: 22,
    borderRadius: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
