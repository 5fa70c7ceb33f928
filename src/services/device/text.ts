import type { ComponentType } from 'react';
// eslint-disable-next-line no-restricted-imports -- AppText, the one wrapper around Text, takes it from here.
import { PixelRatio, Text, type TextProps } from 'react-native';

/** The phone's text size setting. */
export interface TextService {
  getFontScale: () => number;
  /** Draws text at the font scale, up to its `maxFontSizeMultiplier`. */
  ScalableText: ComponentType<TextProps>;
}

export const deviceText: TextService = {
  getFontScale: () => PixelRatio.getFontScale(),
  ScalableText: Text,
};
