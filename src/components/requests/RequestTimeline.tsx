import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineItem } from '@/components/audit/TimelineItem';
import { Card, Column } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { HistoryEntry } from '@/services/api/schema';
import { capitalize, joinDetails } from '@/utils/text';

/** Who did what to a request, when and why, oldest first. */
export function RequestTimeline({
  history,
}: {
  history: HistoryEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ownMemberId = useCurrentMember().id;
  return (
    <Card>
      <Column gap={0}>
        {history.map((entry, index) => (
          <TimelineItem
            key={entry.id}
            entry={entry}
            title={t(`requests.history.${entry.action}`, {
              defaultValue: t('requests.history.updated'),
            })}
            subtitle={joinDetails(
              entry.actor?.id === ownMemberId
                ? t('common.you')
                : entry.actor?.displayName,
              capitalize(formatter.formatDateTime(entry.createdAt)),
            )}
            isLast={index === history.length - 1}
          />
        ))}
      </Column>
    </Card>
  );
}
