import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow } from '@/components/common';
import type { Correction } from '@/services/api/schema';

export function ShiftLink({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={t('requests.detail.viewShift')}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
      />
    </ListGroup>
  );
}

export function TimecardLink({
  correction: { memberId, date },
}: {
  correction: Correction;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="file-text" />}
        title={t('requests.detail.viewTimecard')}
        onPress={() =>
          navigation.navigate('Timecard', { memberId, period: date })
        }
      />
    </ListGroup>
  );
}
