import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { maxFontScale, textVariants, useTheme } from '@/theme';
import { getTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'secondaryText',
}: IconProps): ReactNode {
  return (
    <Feather
      name={name}
      size={size}
      color={getTextColor(useTheme(), color)}
      style={styles.icon}
      aria-hidden
    />
  );
}

/** Leads a paragraph of `small` text. It grows at half the rate of the text, and stays centred on the first line. */
export function LeadingIcon({
  size = 16,
  maxFontSizeMultiplier = maxFontScale,
  ...props
}: IconProps & { maxFontSizeMultiplier?: number }): ReactNode {
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier);
  const height = textVariants.small.lineHeight * fontScale;
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon size={(size * (1 + fontScale)) / 2} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
