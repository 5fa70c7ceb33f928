import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankCriterionRow } from '@/components/bids/RankCriterionRow';
import { RankedMemberRow } from '@/components/bids/RankedMemberRow';
import {
  Badge,
  Card,
  Column,
  Divider,
  ListRow,
  MetaRow,
  NoteInset,
  QueryFallback,
  SectionHeader,
} from '@/components/common';
import { useShiftAwards } from '@/hooks/resources/useVacancy';
import { useFormatter } from '@/hooks/useFormatter';
import type { Award, RankingEntry } from '@/services/api/schema';

/** Each award of a shift with the ranking stored at that moment, for approvers. Renders nothing without an award. */
export function AwardRanking({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useShiftAwards(shiftId);
  if (!query.data)
    return <QueryFallback query={query} skeleton={{ rowCount: 1 }} />;
  if (query.data.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={t('vacancy.award.title')} />
      {query.data.map((award) => (
        <AwardCard key={award.id} award={award} />
      ))}
    </Column>
  );
}

function AwardCard({ award }: { award: Award }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const omittedCount = award.candidateCount - award.ranking.length;
  return (
    <Card>
      <ListRow
        isCompact
        title={t(`vacancy.award.${award.kind}`, {
          name: award.member.displayName,
        })}
        subtitle={formatter.formatDateTime(award.createdAt)}
        detail={
          award.isOutOfOrder ? (
            <Badge
              tone="amber"
              icon="alert-triangle"
              label={t('vacancy.award.outOfOrder')}
            />
          ) : (
            <Badge label={t('vacancy.award.inOrder')} />
          )
        }
      />
      <MetaRow
        icon="user-check"
        text={t('vacancy.award.approver', { name: award.approver.displayName })}
      />
      <NoteInset text={award.reason} />
      <Divider />
      <RankCriterionRow criterion={award.ranking[0]?.rankReason.criterion} />
      {award.ranking.map((entry) => (
        <RankedMemberRow
          key={entry.memberId}
          entry={entry}
          detail={<EntryBadge award={award} entry={entry} />}
        />
      ))}
      {omittedCount > 0 && (
        <MetaRow
          icon="users"
          text={t('vacancy.award.omitted', { count: omittedCount })}
        />
      )}
    </Card>
  );
}

function EntryBadge({
  award,
  entry,
}: {
  award: Award;
  entry: RankingEntry;
}): ReactNode {
  const { t } = useTranslation();
  if (entry.memberId === award.member.id)
    return (
      <Badge tone="green" icon="check" label={t('vacancy.award.chosen')} />
    );
  if (entry.hasConflict)
    return <Badge tone="red" label={t('vacancy.award.hadConflict')} />;
  return (
    entry.hasBid && <Badge tone="violet" label={t('vacancy.award.hadBid')} />
  );
}
