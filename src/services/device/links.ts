import * as Linking from 'expo-linking';

export interface LinkOpener {
  /** Opens a tel:, mailto:, webcal: or https: address. Rejects when no app handles it. */
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export const deviceLinks: LinkOpener = {
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
};
