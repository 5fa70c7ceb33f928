import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  FormField,
  IconButton,
  Row,
  TextField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { PtoUnit } from '@/services/api/schema';
import type { AccrualPolicyValues } from './accrualPolicyValues';
import { AmountField } from './AmountField';

const maxTierCount = 20;
const maxServiceYears = 60;
const maxTierAmount = 1000;

export function AccrualTiersCard({
  control,
  unit,
}: {
  control: Control<AccrualPolicyValues>;
  unit: PtoUnit;
}): ReactNode {
  const { t } = useTranslation();
  const { payPeriodDays } = useOrganization();
  const {
    fields: tiers,
    append,
    remove,
  } = useFieldArray({ control, name: 'tiers' });

  function validateYears(
    text: string,
    values: AccrualPolicyValues,
  ): string | undefined {
    if (!/^\d+$/.test(text) || Number(text) > maxServiceYears)
      return t('timeOff.accrual.invalidYears', { max: maxServiceYears });
    const sameTiers = values.tiers.filter(
      ({ minYears }) => minYears !== '' && Number(minYears) === Number(text),
    );
    return sameTiers.length > 1
      ? t('timeOff.errors.accrual_tier_duplicate')
      : undefined;
  }

  return (
    <Card>
      <Column gap={2}>
        <AppText variant="strong">{t('timeOff.accrual.tiers')}</AppText>
        <AppText variant="small" color="secondaryText">
          {t('timeOff.accrual.tiersHint', { days: payPeriodDays })}
        </AppText>
      </Column>
      {tiers.map((tier, index) => (
        <Row key={tier.id} align="flex-start" gap={8}>
          <Column isFlexible>
            <FormField
              control={control}
              name={`tiers.${index}.minYears`}
              validate={validateYears}
            >
              {(field) => (
                <TextField
                  label={t('timeOff.accrual.years')}
                  keyboardType="number-pad"
                  maxLength={2}
                  {...field}
                />
              )}
            </FormField>
          </Column>
          <Column isFlexible>
            <AmountField
              control={control}
              name={`tiers.${index}.amount`}
              label={t(`timeOff.units.${unit}`)}
              max={maxTierAmount}
              allowsZero
            />
          </Column>
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-2"
              label={t('timeOff.accrual.removeTier', { number: index + 1 })}
              isDisabled={tiers.length === 1}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      {tiers.length < maxTierCount && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('timeOff.accrual.addTier')}
          onPress={() => append({ minYears: '', amount: '' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Level with the inputs, which are below their labels.
  removeButton: { paddingTop: 28 },
});
