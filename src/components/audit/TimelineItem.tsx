import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  MetaRow,
  NoteInset,
  Row,
} from '@/components/common';
import type { HistoryEntry } from '@/services/api/schema';
import { radii, type Theme, useStyles, useTheme } from '@/theme';
import { getMarker } from './markers';

interface TimelineItemProps extends PropsWithChildren {
  entry: HistoryEntry;
  title: string;
  subtitle: string;
  isLast: boolean;
}

/** One step of a timeline, with its reason and the mark of a self-decision. Children go above the reason. */
export function TimelineItem({
  entry,
  title,
  subtitle,
  isLast,
  children,
}: TimelineItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { icon, tone } = getMarker(entry.action);

  return (
    <Row accessible align="stretch">
      <Column gap={0} align="center">
        <View style={[styles.marker, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={16} color={tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap={8} isFlexible style={!isLast && styles.spacedText}>
        <View>
          <AppText weight="medium">{title}</AppText>
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        {children}
        <NoteInset text={entry.reason} />
        {entry.isSelfDecision && (
          <MetaRow
            icon="alert-triangle"
            color="amber"
            text={t('requests.history.selfDecision')}
          />
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    marker: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: 3,
      borderRadius: radii.pill,
    },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    spacedText: { paddingBottom: 20 },
  });
