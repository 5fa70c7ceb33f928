import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Divider,
  FieldRow,
  IconButton,
  Row,
  TimeField,
} from '@/components/common';
import type { RotationCycle } from '@/services/api/schema';
import {
  addShiftType,
  maxShiftTypeCount,
  removeShiftType,
  updateShiftType,
} from './cycleEdits';
import { getSymbolTone } from './symbols';
import { useSymbolText } from './useSymbolText';

interface ShiftTypesCardProps {
  cycle: RotationCycle;
  onChange: (cycle: RotationCycle) => void;
}

export function ShiftTypesCard({
  cycle,
  onChange,
}: ShiftTypesCardProps): ReactNode {
  const { t } = useTranslation();
  const getSymbolText = useSymbolText(cycle);
  return (
    <Card>
      {cycle.shiftTypes.map((shiftType, index) => {
        const { symbol } = shiftType;
        const { label } = getSymbolText(symbol);
        return (
          <Fragment key={symbol}>
            {index > 0 && <Divider />}
            <Row justify="space-between">
              <Badge
                tone={getSymbolTone(cycle, symbol)}
                label={t('rotations.form.shiftType', { label })}
              />
              {cycle.shiftTypes.length > 1 && (
                <IconButton
                  icon="trash-2"
                  label={t('rotations.form.removeShiftType', { label })}
                  onPress={() => onChange(removeShiftType(cycle, symbol))}
                />
              )}
            </Row>
            <FieldRow>
              {(['startTime', 'endTime'] as const).map((name) => (
                <TimeField
                  key={name}
                  label={t(`rotations.form.${name}`)}
                  value={shiftType[name]}
                  onChange={(time) =>
                    onChange(
                      updateShiftType(cycle, { ...shiftType, [name]: time }),
                    )
                  }
                />
              ))}
            </FieldRow>
          </Fragment>
        );
      })}
      {cycle.shiftTypes.length < maxShiftTypeCount && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('rotations.form.addShiftType')}
          onPress={() => onChange(addShiftType(cycle))}
        />
      )}
    </Card>
  );
}
