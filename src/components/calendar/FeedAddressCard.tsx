import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Divider,
  Field,
  Inset,
  Notice,
} from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';

/** The two ways to subscribe to a feed: through the phone's calendar app, or by copying its address. */
export function FeedAddressCard({ feedUrl }: { feedUrl: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const [isCalendarAppMissing, setIsCalendarAppMissing] = useState(false);

  function openCalendarApp(): void {
    links
      .openUrl(feedUrl.replace(/^https?:/, 'webcal:'))
      .catch(() => setIsCalendarAppMissing(true));
  }

  return (
    <Card>
      <Button
        icon="external-link"
        label={t('events.calendar.subscribe')}
        onPress={openCalendarApp}
      />
      {isCalendarAppMissing && (
        <Notice tone="amber" text={t('events.calendar.noCalendarApp')} />
      )}
      <Divider />
      <Field
        label={t('events.calendar.address')}
        hint={t('events.calendar.addressHint')}
      >
        <Inset>
          <AppText variant="small" selectable>
            {feedUrl}
          </AppText>
        </Inset>
      </Field>
    </Card>
  );
}
