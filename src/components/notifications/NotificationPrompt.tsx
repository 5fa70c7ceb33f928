import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  ListRow,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useNotificationSetupStep } from '@/hooks/device/useNotificationSetupStep';
import { useStoredValue } from '@/hooks/device/useStoredValue';

/** Offers the next step toward working notifications, until the member dismisses it. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation();
  const step = useNotificationSetupStep();
  const [isDismissed, saveIsDismissed] = useStoredValue(
    `notificationPromptDismissed:${useCurrentMember().id}`,
    false,
  );
  // A member who refused the phone's own prompt is not asked again here.
  if (!step || step.name === 'unblock' || isDismissed !== false) return null;

  return (
    <Card>
      <ListRow
        isCompact
        leading={<IconTile icon="bell" tone="amber" />}
        title={t('notifications.setup.title')}
        subtitle={t(`notifications.setup.${step.name}.text`)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('notifications.setup.dismiss')}
          onPress={() => saveIsDismissed(true)}
        />
        <Button label={t('notifications.setup.turnOn')} onPress={step.start} />
      </ButtonRow>
    </Card>
  );
}
