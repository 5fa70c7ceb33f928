import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  DateBlock,
  Icon,
  ListRow,
  Notice,
  Row,
  Touchable,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { Shift } from '@/services/api/schema';
import { minTargetSize } from '@/theme';
import { getDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface DraftCardProps {
  draft: Shift;
  isSelected: boolean;
  onToggle: () => void;
}

/** The row opens the draft, and the checkbox beside it selects it. */
export function DraftCard({
  draft,
  isSelected,
  onToggle,
}: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const { describeBlockedReason } = useProblemText();
  const title = draft.assigneeName ?? t('schedule.unassigned');
  const details = [
    formatter.formatTimeRange(draft.start, draft.end),
    formatUnitPosition(draft),
  ];

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Row gap={0} align="stretch">
        <Column isFlexible>
          <ListRow
            isCompact
            leading={
              <DateBlock
                date={getDate(draft.start, formatter.options.timeZone)}
              />
            }
            title={title}
            subtitle={details.join('\n')}
            trailing={null}
            onPress={() =>
              navigation.navigate('ShiftDetail', { shiftId: draft.id })
            }
          />
        </Column>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={joinDetails(title, formatter.formatDateTime(draft.start))}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'check-square' : 'square'}
            size={24}
            color={isSelected ? 'link' : 'secondaryText'}
          />
        </Touchable>
      </Row>
      {draft.blockedReason && (
        <Notice tone="red" text={describeBlockedReason(draft.blockedReason)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  checkbox: {
    width: minTargetSize + 12,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -16,
  },
});
