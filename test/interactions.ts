import { act, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control, presses it and flushes the updates that follow. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Unmounts the app once its persisted queries are stored, so that the next render is a cold start. */
export async function quitApp() {
  await advanceTime(10);
  await screen.unmountAsync();
}
