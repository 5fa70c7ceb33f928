import { useWindowDimensions } from 'react-native';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { maxFontScale } from '@/theme';

/** Returns the factor by which the phone's text size setting scales body text. */
export function useFontScale(): number {
  return Math.min(useDisplaySettings().fontScale, maxFontScale);
}

/** Returns the window width divided by the font scale, so that one breakpoint covers narrow phones and large text. */
export function useEffectiveWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
