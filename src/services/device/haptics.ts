import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  signalSuccess(): void;
}

export const deviceHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
