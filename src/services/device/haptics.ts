import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  signalSuccess(): void;
}

export const deviceHaptics: Haptics = {
  signalSuccess: () =>
    void Promise.allSettled([
      notificationAsync(NotificationFeedbackType.Success),
    ]),
};
