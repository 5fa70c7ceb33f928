import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ToneName, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone = 'gray', icon }: BadgeProps): ReactNode {
  return (
    <View
      style={[styles.badge, { backgroundColor: useTheme().tones[tone].fill }]}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Renders nothing for 0. */
export function CountBadge({ count }: { count?: number }): ReactNode {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.danger }]}>
      <AppText
        variant="caption"
        weight="semibold"
        color="onSolid"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
