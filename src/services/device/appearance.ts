import { Appearance } from 'react-native';

export type AppearanceChoice = 'light' | 'dark' | 'system';

/** Applies `choice` to what the platform draws: the keyboard, text menus, pickers and the share sheet. */
export function setNativeAppearance(choice: AppearanceChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
