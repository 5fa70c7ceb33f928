import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { AppText, type TextColor } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';

interface Stat {
  label: string;
  value: string;
  color?: TextColor;
  onPress?: () => void;
}

export function StatCards({ stats }: { stats: Stat[] }): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const longestValueLength = Math.max(
    ...stats.map((stat) => stat.value.length),
  );
  const usesSmallText = longestValueLength > (width < 360 ? 5 : 7);
  return (
    <Row isWrapping align="stretch" gap={8}>
      {stats.map(({ label, value, color, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.card, { flexBasis: 80 * fontScale }]}
        >
          <AppText
            variant={usesSmallText ? 'strong' : 'heading'}
            weight="bold"
            color={color}
            maxFontSizeMultiplier={1.6}
            align="center"
          >
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingHorizontal: 4, paddingVertical: 14 },
});
