import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentPosition } from '@/hooks/device/useLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { DevicePosition } from '@/services/device/location';
import { formatDistance } from './locationText';

/** "Use my current location", with the accuracy of its reading or the reason that there is none. */
export function CurrentPositionButton({
  onPosition,
}: {
  onPosition: (position: DevicePosition) => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { links } = useServices();
  const { data: reading, isPending, mutate } = useCurrentPosition();
  return (
    <>
      <Button
        variant="secondary"
        icon="crosshair"
        label={t('clock.workAreas.useCurrent')}
        isLoading={isPending}
        onPress={() =>
          mutate(undefined, {
            onSuccess: (result) =>
              typeof result === 'object' && onPosition(result),
          })
        }
      />
      {reading === 'denied' && (
        <Notice
          tone="amber"
          text={t('clock.workAreas.denied')}
          action={{
            label: t('clock.location.openSettings'),
            onPress: () => links.openSettings(),
          }}
        />
      )}
      {reading === 'unavailable' && (
        <Notice tone="amber" text={t('clock.workAreas.unavailable')} />
      )}
      {typeof reading === 'object' && !!reading.accuracyM && (
        <Notice
          tone="green"
          text={t('clock.workAreas.accuracy', {
            distance: formatDistance(formatter, reading.accuracyM),
          })}
        />
      )}
    </>
  );
}
