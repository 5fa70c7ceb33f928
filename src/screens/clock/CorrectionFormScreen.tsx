import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  buildDefaultValues,
  type CorrectionValues,
  countEnteredMinutes,
  listModes,
  timeFieldsByMode,
  toCorrectionInput,
} from '@/components/clock/correctionForm';
import {
  DateTimeFields,
  type TimeFieldName,
} from '@/components/clock/DateTimeFields';
import { resolveWallClockTime } from '@/components/clock/wallClock';
import {
  Card,
  FormField,
  FormScreen,
  ListGroup,
  ListRow,
  Notice,
  TextField,
  TimeZoneNote,
} from '@/components/common';
import { useDiscardPunches } from '@/hooks/resources/useClock';
import { useCreateCorrection } from '@/hooks/resources/useCorrections';
import { useFormatter } from '@/hooks/useFormatter';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

const endFields: TimeFieldName[] = ['out', 'breakEnd'];

export function CorrectionFormScreen({
  route: { params: subject },
}: ScreenProps<'CorrectionForm'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = formatter.options;
  const now = useNow();
  const id = useNewRecordId();
  const discardPunches = useDiscardPunches();
  const mutation = useCreateCorrection();
  const { otherMember, pair, refusedPunches = [] } = subject;
  const { control, handleSubmit, clearErrors, formState } = useForm({
    defaultValues: buildDefaultValues(subject, timeZone, now),
  });
  const mode = useWatch({ control, name: 'mode' });
  const enteredMinutes = useWatch({
    control,
    compute: (values) => countEnteredMinutes(values, subject, timeZone),
  });
  const timeFields = timeFieldsByMode[mode];

  function validateTime(
    name: TimeFieldName,
    values: CorrectionValues,
  ): string | undefined {
    if (Date.parse(resolveWallClockTime(values[name], timeZone)) > now)
      return t('clock.errors.correction_in_future');
    if (
      endFields.includes(name) &&
      countEnteredMinutes(values, subject, timeZone) <= 0
    )
      return t(
        name === 'out'
          ? 'clock.fields.notAfterIn'
          : 'common.errors.invalid_range',
      );
    const { inTime, outTime } = toCorrectionInput(values, subject, timeZone);
    return !inTime && !outTime && name === timeFields.at(-1)
      ? t('clock.fields.unchanged')
      : undefined;
  }

  function sendCorrection(values: CorrectionValues): void {
    mutation.mutate(
      { id, ...toCorrectionInput(values, subject, timeZone) },
      {
        onSuccess: () =>
          discardPunches(refusedPunches.map((punch) => punch.clientId)),
      },
    );
  }

  return (
    <FormScreen
      title={t(
        otherMember
          ? 'clock.correction.makeTitle'
          : 'clock.correction.requestTitle',
      )}
      subtitle={otherMember?.displayName}
      submitLabel={t(
        otherMember ? 'clock.correction.apply' : 'clock.correction.send',
      )}
      onSubmit={handleSubmit(sendCorrection)}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
    >
      {pair && (
        <Notice
          tone="gray"
          icon="file-text"
          text={
            pair.outTime
              ? t('clock.correction.storedPair', {
                  date: formatter.formatDateOf(pair.inTime),
                  times: formatter.formatTimeRange(pair.inTime, pair.outTime),
                })
              : t('clock.correction.storedIn', {
                  time: formatter.formatDateTime(pair.inTime),
                })
          }
        />
      )}
      <FormField control={control} name="mode">
        {({ onChange }) => (
          <ListGroup>
            {listModes(subject).map((option) => (
              <ListRow
                key={option}
                title={t(`clock.correction.modes.${option}`)}
                selection={{ role: 'radio', isSelected: option === mode }}
                onPress={() => onChange(option)}
              />
            ))}
          </ListGroup>
        )}
      </FormField>
      {timeFields.map((name) => (
        <Card key={name}>
          <FormField
            control={control}
            name={name}
            validate={(_, values) => validateTime(name, values)}
          >
            {({ value, error, onChange }) => (
              <DateTimeFields
                name={name}
                value={value}
                error={error}
                onChange={(newValue) => {
                  // The error of one time can depend on the other.
                  clearErrors(timeFields);
                  onChange(newValue);
                }}
              />
            )}
          </FormField>
        </Card>
      ))}
      <TimeZoneNote />
      {mode === 'void' && (
        <Notice tone="amber" text={t('clock.correction.voidConsequence')} />
      )}
      {enteredMinutes > 0 &&
        timeFields.some((name) => endFields.includes(name)) && (
          <Notice
            icon="clock"
            text={t(
              mode === 'addBreak'
                ? 'clock.fields.deducted'
                : 'clock.fields.worked',
              { duration: formatter.formatDuration(enteredMinutes) },
            )}
          />
        )}
      <Card>
        <FormField control={control} name="reason" isRequired>
          {(field) => (
            <TextField
              multiline
              label={t('clock.correction.reason')}
              hint={t(
                otherMember
                  ? 'clock.correction.directHint'
                  : 'clock.correction.requestHint',
              )}
              maxLength={500}
              {...field}
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
}
