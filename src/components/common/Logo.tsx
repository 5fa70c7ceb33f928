import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

export function Logo({ size = 96 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const stroke = {
    stroke: colors.onSolid,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.primary} />
        <Path
          d="M48 22l21 8v18c0 13-11 21-21 26c-10-5-21-13-21-26V30z"
          strokeWidth={5}
          {...stroke}
        />
        <Path d="M48 37v12l8 5" strokeWidth={4.5} {...stroke} />
      </Svg>
    </View>
  );
}
