import type { AppearanceChoice } from './device/appearance';
import type { AuthBrowser } from './device/authBrowser';
import type { FileService } from './device/files';
import type { Haptics } from './device/haptics';
import type { LinkOpener } from './device/links';
import type { DeviceLocale } from './device/locale';
import type { LocationService } from './device/location';
import type { NetworkMonitor } from './device/network';
import type { PushService } from './device/push';
import type { ReminderScheduler } from './device/reminders';
import type { SocketFactory } from './device/socket';
import type { KeyValueStorage } from './device/storage';
import type { TextService } from './device/text';
import type { TokenStore } from './device/tokenStore';

/** Everything that touches the device or the network. An entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  createId: () => string;
  createSocket: SocketFactory;
  getLocale: () => DeviceLocale;
  setNativeAppearance: (choice: AppearanceChoice) => void;
  authBrowser: AuthBrowser;
  files: FileService;
  haptics: Haptics;
  links: LinkOpener;
  location: LocationService;
  network: NetworkMonitor;
  push: PushService;
  reminders: ReminderScheduler;
  storage: KeyValueStorage;
  text: TextService;
  tokenStore: TokenStore;
  /** Holds the token of the last sign-out until the server has revoked it. */
  signedOutTokenStore: TokenStore;
}
