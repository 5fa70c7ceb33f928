import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Field,
  IconTile,
  ListGroup,
  ListRow,
  QueryFallback,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useShiftWithFallback } from '@/hooks/resources/useShifts';
import { useSwapShiftOptions } from '@/hooks/resources/useSwaps';
import { ShiftOptionSheet } from './ShiftOptionSheet';

interface RequesterShiftFieldProps {
  /** A shift id, or empty. */
  value: string;
  onChange: (shiftId: string) => void;
  error?: string;
}

export function RequesterShiftField({
  value,
  onChange,
  error,
}: RequesterShiftFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useSwapShiftOptions({ assigneeId: useCurrentMember().id });
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <Field label={t('requests.form.youGive')} error={error}>
      {value ? (
        <SelectedShift shiftId={value} onPress={openSheet} />
      ) : (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={t('requests.form.chooseShift')}
            subtitle={t('requests.form.chooseShiftHint')}
            onPress={openSheet}
          />
        </ListGroup>
      )}
      {isSheetOpen && (
        <ShiftOptionSheet
          title={t('requests.form.yourShifts')}
          options={options}
          selectedShiftId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

function SelectedShift({
  shiftId,
  onPress,
}: {
  shiftId: string;
  onPress: () => void;
}): ReactNode {
  const shift = useShiftWithFallback(shiftId);
  return shift.data ? (
    <ShiftCard shift={shift.data} badge={null} onPress={onPress} />
  ) : (
    <QueryFallback query={shift} skeleton={{ rowCount: 1 }} />
  );
}
