import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useNotificationSetupStep } from '@/hooks/device/useNotificationSetupStep';

const stepAppearances = {
  request: { tone: 'blue', icon: 'bell' },
  unblock: { tone: 'amber', icon: 'bell-off' },
  allowExactAlarms: { tone: 'blue', icon: 'clock' },
} as const;

/** Says what keeps this phone from showing notifications on time, and links to the fix. */
export function NotificationSetupNotice(): ReactNode {
  const { t } = useTranslation();
  const step = useNotificationSetupStep();
  return (
    step && (
      <Notice
        {...stepAppearances[step.name]}
        text={t(`notifications.setup.${step.name}.text`)}
        action={{
          label: t(`notifications.setup.${step.name}.action`),
          onPress: step.start,
        }}
      />
    )
  );
}
