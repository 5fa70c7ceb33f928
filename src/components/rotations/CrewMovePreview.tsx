import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListGroup, Notice, SectionHeader } from '@/components/common';
import { TimeOffRow } from '@/components/timeOff/TimeOffRow';
import { useCrewMovePreview } from '@/hooks/resources/useCrewMemberships';
import type { CrewMoveInput } from '@/services/api/schema';
import { hasChanges, PlanSummary } from './PlanSummary';
import { PreviewSection } from './PreviewSection';

export function CrewMovePreview({
  membershipId,
  input,
}: {
  membershipId: string;
  input: CrewMoveInput;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PreviewSection query={useCrewMovePreview(membershipId, input)}>
      {({ plan, approvedTimeOff }) => (
        <>
          {hasChanges(plan) ? (
            <PlanSummary plan={plan} />
          ) : (
            <Notice text={t('rotations.move.noChanges')} />
          )}
          {approvedTimeOff.length > 0 && (
            <>
              <SectionHeader title={t('rotations.move.timeOff')} />
              <AppText variant="small" color="secondaryText">
                {t('rotations.move.timeOffHint')}
              </AppText>
              <ListGroup>
                {approvedTimeOff.map((request) => (
                  <TimeOffRow key={request.id} request={request} />
                ))}
              </ListGroup>
            </>
          )}
        </>
      )}
    </PreviewSection>
  );
}
