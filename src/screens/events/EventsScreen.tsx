import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryList,
  Screen,
  TimeZoneNote,
  TopTabs,
} from '@/components/common';
import { EventListCard } from '@/components/events/EventListCard';
import { useAllEvents } from '@/hooks/resources/useEvents';
import type { ScreenProps } from '@/navigation/types';

const tabs = ['upcoming', 'past'] as const;

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('upcoming');
  const query = useAllEvents(tab === 'past');
  return (
    <Screen
      title={t('events.title')}
      footer={
        <Button
          icon="plus"
          label={t('events.create')}
          onPress={() => navigation.navigate('EventForm')}
        />
      }
    >
      <TopTabs
        tabs={tabs.map((value) => ({
          value,
          label: t(`events.${value}.title`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <QueryList
        key={tab}
        query={query}
        items={query.data}
        getKey={(event) => event.id}
        renderItem={(event) => <EventListCard event={event} />}
        footer={!!query.data?.length && <TimeZoneNote />}
        empty={{
          icon: 'flag',
          tone: 'amber',
          title: t(`events.${tab}.empty`),
          message: t(`events.${tab}.emptyHint`),
        }}
      />
    </Screen>
  );
}
