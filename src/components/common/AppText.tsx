import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import {
  fontFamilies,
  maxFontScale,
  textVariants,
  type Theme,
  type ToneName,
  useTheme,
} from '@/theme';

export type TextColor =
  ToneName | 'text' | 'secondaryText' | 'link' | 'onSolid' | 'background';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  /** On a tone's fill use that tone; `secondaryText` lacks contrast there. */
  color?: TextColor;
  align?: 'center' | 'right';
  /** For digits that change or align in columns. */
  isTabular?: boolean;
}

export function getTextColor(
  { colors, tones }: Theme,
  color: TextColor,
): string {
  return color in tones
    ? tones[color as ToneName].text
    : colors[color as Exclude<TextColor, ToneName>];
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const { ScalableText } = useServices().text;
  return (
    <ScalableText
      maxFontSizeMultiplier={
        textVariants[variant].fontSize > 20 ? 1.4 : maxFontScale
      }
      style={[
        styles.text,
        textVariants[variant],
        { color: getTextColor(theme, color), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
