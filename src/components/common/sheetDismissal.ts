import { Platform } from 'react-native';

/** An unmounted Modal emits no `onDismiss`, so the end of its fade on iOS is timed. */
const dismissalDurationMs = Platform.OS === 'ios' ? 500 : 0;

let dismissalEndTime = 0;

export function recordSheetDismissal(): void {
  dismissalEndTime = Date.now() + dismissalDurationMs;
}

/**
 * Runs `closeScreen` once no sheet is fading out, because iOS can ignore the dismissal of a modal screen
 * while the sheet above it is still being dismissed. Returns the function that cancels the call.
 */
export function runAfterSheetDismissal(closeScreen: () => void): () => void {
  // The upper bound applies when the phone's clock was set back.
  const delayMs = Math.min(dismissalEndTime - Date.now(), dismissalDurationMs);
  if (delayMs <= 0) {
    closeScreen();
    return () => undefined;
  }
  const timer = setTimeout(closeScreen, delayMs);
  return () => clearTimeout(timer);
}
