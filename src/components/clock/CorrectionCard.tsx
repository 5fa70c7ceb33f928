import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  IconTile,
  MetaRow,
} from '@/components/common';
import { RequestActions } from '@/components/requests/RequestActions';
import { RequestCard } from '@/components/requests/RequestCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useDecideCorrection } from '@/hooks/resources/useCorrections';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { Correction } from '@/services/api/schema';
import { capitalize, joinDetails } from '@/utils/text';
import { CorrectionTimes, isBreak } from './CorrectionTimes';

interface CorrectionCardProps {
  correction: Correction;
  onPress?: () => void;
}

export function CorrectionCard({
  correction,
  onPress,
}: CorrectionCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isOwn = useCurrentMember().id === correction.memberId;
  const { approver, decisionReason, isDirect, memberName, reason, status } =
    correction;
  const typeName = t(`clock.correction.titles.${getTitleKey(correction)}`);
  const decision = status === 'denied' ? 'deniedBy' : 'approvedBy';

  return (
    <RequestCard
      leading={
        isOwn ? (
          <IconTile icon="edit-3" tone="amber" />
        ) : (
          <Avatar name={memberName} />
        )
      }
      title={isOwn ? typeName : memberName}
      subtitle={
        isOwn
          ? capitalize(formatter.formatElapsed(correction.createdAt, now))
          : typeName
      }
      status={status}
      onPress={onPress}
    >
      <CorrectionTimes correction={correction} />
      {!!reason && <MetaRow icon="message-square" text={reason} />}
      {approver && (
        <MetaRow
          icon="user-check"
          text={joinDetails(
            t(`clock.correction.${isDirect ? 'madeBy' : decision}`, {
              name: approver.displayName,
            }),
            decisionReason,
          )}
        />
      )}
      <CorrectionActions correction={correction} isOwn={isOwn} />
    </RequestCard>
  );
}

function getTitleKey(correction: Correction): Correction['type'] | 'break' {
  if (isBreak(correction)) return 'break';
  const isMissingOut =
    correction.type === 'change' &&
    !correction.inTime &&
    !correction.originalOutTime;
  return isMissingOut ? 'add' : correction.type;
}

function CorrectionActions({
  correction,
  isOwn,
}: {
  correction: Correction;
  isOwn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useDecideCorrection(correction.id);
  const { allowedActions, memberId, punchId, originalInTime, outTime } =
    correction;
  const decisionButtons = (
    <RequestActions
      actions={allowedActions.filter((action) => action !== 'correct')}
      mutation={mutation}
      consequences={{
        deny: t('clock.correction.denyConsequence', {
          name: correction.memberName,
        }),
        cancel: t('clock.correction.cancelConsequence'),
      }}
    />
  );
  if (
    !allowedActions.includes('correct') ||
    !punchId ||
    !originalInTime ||
    !outTime
  )
    return decisionButtons;

  const subject = {
    otherMember: isOwn
      ? undefined
      : { id: memberId, displayName: correction.memberName },
    pair: { punchId, inTime: originalInTime, outTime },
  };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('clock.correction.changeTime')}
        onPress={() => navigation.navigate('CorrectionForm', subject)}
      />
      {decisionButtons}
    </ButtonRow>
  );
}
