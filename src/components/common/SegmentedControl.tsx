import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minTargetSize, radii, type Theme, useStyles } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                options.length === 2 && styles.wideSegment,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="small"
                weight="medium"
                align="center"
                color={isSelected ? 'onSolid' : 'gray'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 4,
      borderRadius: radii.sheet,
      backgroundColor: tones.gray.fill,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: minTargetSize,
      paddingVertical: 4,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: 20,
    },
    wideSegment: { paddingHorizontal: 12 },
    selected: { backgroundColor: colors.primary },
  });
