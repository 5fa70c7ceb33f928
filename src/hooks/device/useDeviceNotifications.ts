import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocaleSync } from '@/hooks/resources/usePreferences';
import { buildTapAction } from '@/navigation/notificationLinks';
import { usePushRegistration } from './usePushRegistration';
import { useReminderScheduling } from './useReminders';

/** Keeps the phone's pushes and reminders current for the signed-in member, and opens the ones they tap. */
export function useDeviceNotifications(): void {
  const { reminders } = useServices();
  const navigation = useNavigation();
  useLocaleSync();
  usePushRegistration();
  useReminderScheduling();

  useEffect(
    () =>
      reminders.subscribeToTaps((data) =>
        navigation.dispatch(buildTapAction(data)),
      ),
    [reminders, navigation],
  );
}
