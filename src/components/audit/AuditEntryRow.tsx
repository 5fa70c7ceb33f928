import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, SegmentFrame, Touchable } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { AuditEntry } from '@/services/api/schema';
import { buildEntryContext } from './entryContext';
import { EntryDetails } from './EntryDetails';
import { buildSentence } from './entryText';
import { TimelineItem } from './TimelineItem';

interface AuditEntryRowProps {
  entry: AuditEntry;
  timeText: string;
  isFirst: boolean;
  isLast: boolean;
  /** False when the screen already shows which shift the entry is about. */
  namesShift?: boolean;
  onPress?: () => void;
}

/** An audit entry in sentences, as one row of a timeline card. */
export function AuditEntryRow({
  entry,
  timeText,
  isFirst,
  isLast,
  namesShift = true,
  onPress,
}: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const context = buildEntryContext(
    entry,
    useFormatter(),
    useOrganization().ptoTypes,
  );
  const item = (
    <TimelineItem
      entry={entry}
      title={buildSentence(context)}
      subtitle={timeText}
      isLast={isLast}
    >
      {entry.newValues.isOutOfOrder === true && (
        <Row>
          <Badge
            tone="amber"
            icon="alert-triangle"
            label={t('vacancy.award.outOfOrder')}
          />
        </Row>
      )}
      <EntryDetails {...{ context, namesShift }} />
    </TimelineItem>
  );
  return (
    <SegmentFrame isFirst={isFirst} isLast={isLast}>
      <View style={[isFirst && styles.first, isLast && styles.last]}>
        {onPress ? <Touchable onPress={onPress}>{item}</Touchable> : item}
      </View>
    </SegmentFrame>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: 12 },
  last: { paddingBottom: 12 },
});
