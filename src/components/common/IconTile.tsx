import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ToneName, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  tone: ToneName;
}

export function IconTile({
  icon,
  tone = 'blue',
}: {
  icon: IconName;
  tone?: ToneName;
}): ReactNode {
  return (
    <View
      style={[styles.tile, { backgroundColor: useTheme().tones[tone].fill }]}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
