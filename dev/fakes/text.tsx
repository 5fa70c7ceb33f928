import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { TextService } from '@/services/device/text';

const defaultFontSize = 16;
/** The `maxFontSizeMultiplier` of Paper's TextInput. */
const maxInputScale = 1.5;

/** Scales text by the browser's font size setting, as a phone does by its own. react-native-web ignores it. */
export function createBrowserText(): TextService {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    defaultFontSize;

  const styleElement = document.createElement('style');
  // Without min-width, a browser keeps a text as wide as its longest word, which a phone does not.
  styleElement.textContent = `
    * { min-width: 0 }
    input, textarea {
      font-size: ${defaultFontSize * Math.min(fontScale, maxInputScale)}px !important;
      line-height: 1.2 !important;
    }`;
  document.head.append(styleElement);

  function ScalableText({ style, ...props }: TextProps): ReactNode {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Text {...props} style={[style, scaledStyle]} />;
  }

  return {
    getFontScale: () => fontScale,
    ScalableText: fontScale === 1 ? Text : ScalableText,
  };
}
