import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, SectionHeader } from '@/components/common';
import { AssigneeRow } from '@/components/schedule/AssigneeRow';
import { useCurrentMember } from '@/contexts/MemberContext';
import type { Shift } from '@/services/api/schema';

const pageSize = 12;

/** Who else works in the shift's unit during it. A colleague's times show when they differ from the shift's. */
export function ColleagueList({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useCurrentMember().id === shift.assigneeId;
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const { colleagues = [] } = shift;
  if (colleagues.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(
          isOwn
            ? 'schedule.detail.workingWithYou'
            : 'schedule.detail.alsoWorking',
        )}
      />
      <ListGroup>
        {colleagues.slice(0, visibleCount).map((other) => (
          <AssigneeRow
            key={other.id}
            shift={other}
            showsTimes={other.start !== shift.start || other.end !== shift.end}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('ShiftDetail', { shiftId: other.id }),
              )
            }
          />
        ))}
        {colleagues.length > visibleCount && (
          <Button
            variant="link"
            label={t('schedule.detail.showMore')}
            onPress={() => setVisibleCount(visibleCount + pageSize)}
          />
        )}
      </ListGroup>
    </>
  );
}
