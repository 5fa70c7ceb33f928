import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormFallbackScreen,
  FormField,
  FormScreen,
  MultiSelectField,
  TextField,
  toRecordOptions,
} from '@/components/common';
import { EventTimesCard } from '@/components/events/EventTimesCard';
import {
  buildNewEventValues,
  toEventInput,
  toEventValues,
} from '@/components/events/eventValues';
import { useOrganization } from '@/contexts/MemberContext';
import { useEvent, useSaveEvent } from '@/hooks/resources/useEvents';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import type { Event } from '@/services/api/schema';

export function EventFormScreen({
  route,
}: ScreenProps<'EventForm'>): ReactNode {
  const eventId = route.params?.eventId;
  return eventId ? <EventEditor eventId={eventId} /> : <EventForm />;
}

function EventEditor({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  if (query.data) return <EventForm event={query.data} />;
  return <FormFallbackScreen title={t('events.edit')} query={query} />;
}

function EventForm({ event }: { event?: Event }): ReactNode {
  const { t } = useTranslation();
  const { timeZone, units } = useOrganization();
  const today = useToday();
  const mutation = useSaveEvent(event?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: event
      ? toEventValues(event, timeZone)
      : buildNewEventValues(today),
  });

  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.form.newEvent')}
      submitLabel={t(event ? 'common.save' : 'events.create')}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        mutation.mutate(toEventInput(values, timeZone)),
      )}
    >
      <Card>
        <FormField control={control} name="title" isRequired>
          {(field) => (
            <TextField
              label={t('events.form.title')}
              placeholder={t('events.form.titleExample')}
              maxLength={120}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <EventTimesCard control={control} />
      <Card>
        <FormField control={control} name="unitIds">
          {(field) => (
            <MultiSelectField
              label={t('common.fields.units')}
              hint={t('events.form.unitsHint')}
              icon="users"
              placeholder={t('events.everyone')}
              options={toRecordOptions(units, field.value)}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="location">
          {(field) => (
            <TextField
              isOptional
              label={t('events.form.location')}
              maxLength={200}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="notes">
          {(field) => (
            <TextField
              isOptional
              multiline
              label={t('common.fields.notes')}
              maxLength={2000}
              {...field}
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
}
