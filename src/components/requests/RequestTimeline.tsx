import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  type IconName,
  Inset,
  MetaRow,
  Row,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { HistoryEntry } from '@/services/api/schema';
import { radii, type Theme, type ToneName, useStyles, useTheme } from '@/theme';
import { capitalize, joinDetails } from '@/utils/text';

interface Marker {
  icon: IconName;
  tone: ToneName;
}

const markersByVerb: Record<string, Marker> = {
  created: { icon: 'send', tone: 'blue' },
  requested: { icon: 'send', tone: 'blue' },
  accepted: { icon: 'user-check', tone: 'blue' },
  approved: { icon: 'check', tone: 'green' },
  awarded: { icon: 'check', tone: 'green' },
  recorded: { icon: 'edit-3', tone: 'green' },
  applied: { icon: 'edit-3', tone: 'green' },
  declined: { icon: 'x', tone: 'red' },
  denied: { icon: 'x', tone: 'red' },
  rejected: { icon: 'x', tone: 'red' },
  expired: { icon: 'clock', tone: 'gray' },
};
const closedMarker: Marker = { icon: 'slash', tone: 'gray' };

/** Who did what to a request, when and why, oldest first. */
export function RequestTimeline({
  history,
}: {
  history: HistoryEntry[];
}): ReactNode {
  return (
    <Card>
      <Column gap={0}>
        {history.map((entry, index) => (
          <TimelineEntry
            key={entry.id}
            entry={entry}
            isLast={index === history.length - 1}
          />
        ))}
      </Column>
    </Card>
  );
}

function TimelineEntry({
  entry: { action, actor, createdAt, reason, isSelfDecision },
  isLast,
}: {
  entry: HistoryEntry;
  isLast: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const isOwnAction = actor?.id === useCurrentMember().id;
  const verb = action.slice(action.indexOf('.') + 1);
  const { icon, tone } = markersByVerb[verb] ?? closedMarker;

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
          <AppText variant="strong">
            {t(`requests.history.${action}`, {
              defaultValue: t('requests.history.updated'),
            })}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {joinDetails(
              isOwnAction ? t('common.you') : actor?.displayName,
              capitalize(formatter.formatDateTime(createdAt)),
            )}
          </AppText>
        </View>
        {reason !== '' && (
          <Inset>
            <AppText variant="small" color="gray">
              {reason}
            </AppText>
          </Inset>
        )}
        {isSelfDecision && (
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
