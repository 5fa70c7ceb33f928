import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FormField,
  MetaRow,
  MultiSelectField,
  SegmentedControl,
  toRecordOptions,
} from '@/components/common';
import { audienceKinds } from '@/components/members/audienceValues';
import { MemberPickerField } from '@/components/members/MemberPicker';
import { useOrganization } from '@/contexts/MemberContext';
import { type ComposeValues } from './composeValues';

interface AudienceCardProps {
  control: Control<ComposeValues>;
  recipientCount: number | undefined;
}

export function AudienceCard({
  control,
  recipientCount,
}: AudienceCardProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useOrganization();
  const audienceKind = useWatch({ control, name: 'audienceKind' });
  const kindOptions = audienceKinds.map((kind) => ({
    value: kind,
    label: t(`messages.compose.audienceKinds.${kind}`),
  }));

  function describeRecipients(): string {
    if (recipientCount === undefined)
      return t('messages.compose.unknownRecipientCount');
    return recipientCount === 0
      ? t('messages.compose.noRecipients')
      : t('messages.compose.recipientCount', { count: recipientCount });
  }

  return (
    <Card>
      <FormField control={control} name="audienceKind">
        {({ value, onChange }) => (
          <Field label={t('messages.compose.to')}>
            <SegmentedControl
              options={kindOptions}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      {audienceKind === 'units' && (
        <FormField control={control} name="unitIds" isRequired>
          {(field) => (
            <MultiSelectField
              label={t('messages.compose.audienceKinds.units')}
              icon="map-pin"
              options={toRecordOptions(units, field.value)}
              {...field}
            />
          )}
        </FormField>
      )}
      {audienceKind === 'members' && (
        <FormField control={control} name="members" isRequired>
          {(field) => (
            <MemberPickerField
              isMultiple
              label={t('messages.compose.audienceKinds.members')}
              {...field}
            />
          )}
        </FormField>
      )}
      <MetaRow icon="users" text={describeRecipients()} />
    </Card>
  );
}
