import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import type { RotationCycle } from '@/services/api/schema';
import { minTargetSize, useTheme } from '@/theme';
import { getSymbolTone } from './symbols';
import { useSymbolText } from './useSymbolText';

interface PatternGridProps {
  cycle: RotationCycle;
  pattern: string;
  onDayPress: (dayIndex: number) => void;
}

export function PatternGrid({
  cycle,
  pattern,
  onDayPress,
}: PatternGridProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const getSymbolText = useSymbolText(cycle);
  return (
    <View style={styles.grid}>
      {[...pattern].map((symbol, index) => {
        const tone = getSymbolTone(cycle, symbol);
        const { label, description } = getSymbolText(symbol);
        return (
          <Touchable
            key={index}
            aria-label={t('rotations.form.day', {
              dayNumber: index + 1,
              description,
            })}
            onPress={() => onDayPress(index)}
            style={styles.target}
          >
            <View style={[styles.day, { backgroundColor: tones[tone].fill }]}>
              <AppText
                variant="caption"
                color={tone}
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </AppText>
              <AppText
                variant="label"
                color={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12 },
  // A week fills a row where the screen is wide enough for seven targets.
  target: { width: '14.28%', minWidth: minTargetSize, padding: 2 },
  day: { alignItems: 'center', paddingVertical: 6, borderRadius: 10 },
});
