import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { minTargetSize, radii, type Theme, useStyles } from '@/theme';
import type { TimeOfDay } from '@/utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, PickerField } from './Field';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** Picks a wall-clock time of the organization. No Date is involved, so the phone's zone cannot shift it. */
export function TimeField({
  value,
  onChange,
  ...field
}: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="clock"
        text={formatter.formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={() => setIsOpen(false)}
          footer={
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          }
        >
          <TimePicker value={value} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function TimePicker({
  value,
  onChange,
}: Pick<TimeFieldProps, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { uses24HourClock } = formatter.options;
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const firstHour = uses24HourClock || hour < 12 ? 0 : 12;
  const minuteLabel = t('common.form.minute');
  const setTime = (newHour: number, newMinute: number): void =>
    onChange(`${padNumber(newHour)}:${padNumber(newMinute)}`);

  function addMinutes(minuteCount: number): void {
    const totalMinutes = (24 + hour) * 60 + minute + minuteCount;
    setTime(Math.floor(totalMinutes / 60) % 24, totalMinutes % 60);
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="minus"
          label={t('common.form.decrease', { label: minuteLabel })}
          onPress={() => addMinutes(-1)}
        />
        <AppText
          variant="display"
          aria-live="polite"
          maxFontSizeMultiplier={1}
          isTabular
        >
          {formatter.formatTimeOfDay(value)}
        </AppText>
        <IconButton
          icon="plus"
          label={t('common.form.increase', { label: minuteLabel })}
          onPress={() => addMinutes(1)}
        />
      </Row>
      {!uses24HourClock && (
        <SegmentedControl
          options={[
            { value: 0, label: 'AM' },
            { value: 12, label: 'PM' },
          ]}
          value={firstHour}
          onChange={(newFirstHour) =>
            setTime(newFirstHour + (hour % 12), minute)
          }
        />
      )}
      <NumberGrid
        label={t('common.form.hour')}
        values={Array.from(
          { length: uses24HourClock ? 24 : 12 },
          (_, index) => firstHour + index,
        )}
        selectedValue={hour}
        formatValue={
          uses24HourClock ? padNumber : (option) => String(option % 12 || 12)
        }
        onSelect={(newHour) => setTime(newHour, minute)}
      />
      <NumberGrid
        label={minuteLabel}
        values={Array.from({ length: 12 }, (_, index) => index * 5)}
        selectedValue={minute}
        formatValue={padNumber}
        onSelect={(newMinute) => setTime(hour, newMinute)}
      />
    </>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function NumberGrid({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: NumberGridProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Field label={label}>
      <Row
        isWrapping
        gap={0}
        role="radiogroup"
        aria-label={label}
        style={styles.grid}
      >
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View
              style={[styles.cell, value === selectedValue && styles.selected]}
            >
              <AppText
                weight="medium"
                color={value === selectedValue ? 'onSolid' : 'text'}
                maxFontSizeMultiplier={1.4}
                isTabular
              >
                {formatValue(value)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    grid: { marginHorizontal: -2 },
    target: { width: '16.66%', height: minTargetSize, padding: 2 },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: tones.gray.fill,
    },
    selected: { backgroundColor: colors.primary },
  });
