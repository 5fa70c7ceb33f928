import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RankedMemberRow } from '@/components/bids/RankedMemberRow';
import {
  Badge,
  Button,
  Card,
  MetaRow,
  Notice,
  Row,
  WarningNotice,
} from '@/components/common';
import { useProblemText } from '@/hooks/useProblemText';
import type {
  VacancyAssignmentKind,
  VacancyCandidate,
} from '@/services/api/schema';
import { CallLink } from './CallLink';

interface CandidateCardProps {
  candidate: VacancyCandidate;
  kind: VacancyAssignmentKind;
  onAssign: () => void;
}

export function CandidateCard({
  candidate,
  kind,
  onAssign,
}: CandidateCardProps): ReactNode {
  const { t } = useTranslation();
  const { describeBlockedReason } = useProblemText();
  const { memberName, phone, blockedReason } = candidate;
  return (
    <Card>
      <RankedMemberRow
        entry={candidate}
        detail={
          candidate.hasBid && (
            <Badge tone="violet" label={t('vacancy.hasBid')} />
          )
        }
      />
      <WarningNotice warnings={candidate.warnings} />
      {blockedReason && (
        <Notice tone="gray" text={describeBlockedReason(blockedReason)} />
      )}
      <Row isWrapping justify="space-between" gap={8}>
        {phone ? (
          <CallLink name={memberName} phone={phone} />
        ) : (
          <MetaRow icon="phone-off" text={t('vacancy.noPhone')} />
        )}
        <View style={styles.action}>
          <Button
            variant={candidate.isOutOfOrder ? 'secondary' : 'primary'}
            label={t(`vacancy.${kind}.action`)}
            isDisabled={!!blockedReason}
            onPress={onAssign}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 108 } });
