import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconTile, ListGroup, ListRow } from '@/components/common';

const feedContents = [
  { kind: 'shifts', icon: 'calendar', tone: 'blue' },
  { kind: 'timeOff', icon: 'sun', tone: 'green' },
  { kind: 'events', icon: 'flag', tone: 'amber' },
] as const;

/** Tells a member who has not subscribed what the feed holds. */
export function FeedIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="secondaryText">
        {t('events.calendar.introduction')}
      </AppText>
      <ListGroup>
        {feedContents.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`events.calendar.contents.${kind}`)}
            subtitle={t(`events.calendar.contents.${kind}Hint`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
