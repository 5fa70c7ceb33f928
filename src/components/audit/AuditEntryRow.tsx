import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  Column,
  MetaRow,
  Row,
  SegmentFrame,
  Touchable,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { AuditEntry } from '@/services/api/schema';
import { type Theme, useStyles } from '@/theme';
import { buildEntryContext } from './entryContext';
import { buildSentence, listSummaryLines } from './entryText';
import { type FieldChange, listFieldChanges } from './fieldChanges';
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
  const styles = useStyles(createStyles);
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
      {listSummaryLines(context, namesShift).map((line) => (
        <MetaRow key={line.text} {...line} />
      ))}
      <FieldChanges changes={listFieldChanges(context)} />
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

function FieldChanges({ changes }: { changes: FieldChange[] }): ReactNode {
  const styles = useStyles(createStyles);
  if (changes.length === 0) return null;
  return (
    <Column gap={4} style={styles.changes}>
      {changes.map(({ label, oldText, text }) => (
        <AppText key={label} variant="small" color="secondaryText">
          {oldText ? `${label}: ${oldText} →\u00A0` : `${label}: `}
          <AppText variant="small" weight="medium">
            {text}
          </AppText>
        </AppText>
      ))}
    </Column>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    first: { paddingTop: 12 },
    last: { paddingBottom: 12 },
    changes: {
      marginLeft: 7,
      paddingLeft: 15,
      borderLeftWidth: 2,
      borderColor: colors.border,
    },
  });
