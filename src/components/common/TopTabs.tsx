import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minTargetSize, spacing, type Theme, useStyles } from '@/theme';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Touchable } from './Touchable';

interface TopTabsProps<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'link' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {tab.label}
            </AppText>
            <CountBadge count={tab.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      marginBottom: 8,
      paddingHorizontal: spacing.gutter,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: minTargetSize,
      marginBottom: -1,
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colors.link },
  });
