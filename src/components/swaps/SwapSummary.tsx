import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Inset, Row } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { ShiftSummary, SwapRequest } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';

/** The two parties side by side, each over the shift that they give. */
export function SwapSummary({ request }: { request: SwapRequest }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ownMemberId = useCurrentMember().id;
  const getPartyName = (id: string | null, name: string | null): string =>
    id === ownMemberId
      ? t('common.you')
      : (name ?? t('requests.anyoneEligible'));
  const describeShift = ({ start, end }: ShiftSummary): string =>
    joinDetails(
      capitalize(formatter.formatDateOf(start)),
      formatter.formatDuration(countMinutesBetween(start, end)),
    );

  return (
    <Inset>
      <Row gap={6}>
        <Party
          name={getPartyName(request.requesterId, request.requesterName)}
          detail={describeShift(request.requesterShift)}
        />
        <Icon
          name={request.type === 'swap' ? 'repeat' : 'arrow-right'}
          size={18}
          color="link"
        />
        <Party
          align="right"
          name={getPartyName(request.counterpartId, request.counterpartName)}
          detail={
            request.counterpartShift && describeShift(request.counterpartShift)
          }
        />
      </Row>
    </Inset>
  );
}

interface PartyProps {
  name: string;
  detail: string | null;
  align?: 'right';
}

function Party({ name, detail, align }: PartyProps): ReactNode {
  return (
    <Column gap={0} isFlexible>
      <AppText variant="label" align={align}>
        {name}
      </AppText>
      {detail !== null && (
        <AppText variant="small" color="gray" align={align}>
          {detail}
        </AppText>
      )}
    </Column>
  );
}
