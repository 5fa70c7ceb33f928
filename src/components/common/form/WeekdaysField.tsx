import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { minTargetSize, radii, type Theme, useStyles } from '@/theme';
import { capitalize } from '@/utils/text';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

interface WeekdaysFieldProps extends FieldProps {
  /** 0 is Sunday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

const allWeekdays = [0, 1, 2, 3, 4, 5, 6];

export function WeekdaysField({
  value,
  onChange,
  ...field
}: WeekdaysFieldProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  return (
    <Field {...field}>
      <Row gap={0} style={styles.row}>
        {allWeekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatter.formatWeekday(weekday, 'fullWeekday')}
              onPress={() =>
                onChange(
                  allWeekdays.filter((other) =>
                    other === weekday ? !isSelected : value.includes(other),
                  ),
                )
              }
              style={styles.target}
            >
              <View style={[styles.cell, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onSolid' : 'gray'}
                  maxFontSizeMultiplier={1.2}
                >
                  {capitalize(formatter.formatWeekday(weekday).slice(0, 2))}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    row: { marginHorizontal: -2 },
    target: { flex: 1, paddingHorizontal: 2 },
    cell: {
      minHeight: minTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: tones.gray.fill,
    },
    selected: { backgroundColor: colors.primary },
  });
