import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Inset, Row } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useEffectiveWidth } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import type { ShiftSummary, SwapRequest } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';

const minSideBySideWidth = 380;
const maxSideBySideNameLength = 24;

/** The two parties, each over the shift that they give. They stack on a narrow screen, with large text or with a long name. */
export function SwapSummary({ request }: { request: SwapRequest }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ownMemberId = useCurrentMember().id;
  const effectiveWidth = useEffectiveWidth();
  const isNarrow = effectiveWidth < minSideBySideWidth;
  const isSwap = request.type === 'swap';
  const getPartyName = (id: string | null, name: string | null): string =>
    id === ownMemberId
      ? t('common.you')
      : (name ?? t('requests.anyoneEligible'));
  const describeShift = ({ start, end }: ShiftSummary): string =>
    joinDetails(
      capitalize(formatter.formatDateOf(start)),
      formatter.formatDuration(countMinutesBetween(start, end)),
    );
  const requester = {
    name: getPartyName(request.requesterId, request.requesterName),
    detail: describeShift(request.requesterShift),
  };
  const counterpart = {
    name: getPartyName(request.counterpartId, request.counterpartName),
    detail: request.counterpartShift && describeShift(request.counterpartShift),
  };
  const hasLongName = [requester, counterpart].some(
    ({ name }) => name.length > maxSideBySideNameLength,
  );

  return (
    <Inset>
      {isNarrow || hasLongName ? (
        <Row>
          <Column gap={8} isFlexible>
            <Party {...requester} />
            <Party {...counterpart} />
          </Column>
          <Icon
            name={isSwap ? 'repeat' : 'arrow-down'}
            size={18}
            color="link"
          />
        </Row>
      ) : (
        <Row gap={6}>
          <Party isFlexible {...requester} />
          <Icon
            name={isSwap ? 'repeat' : 'arrow-right'}
            size={18}
            color="link"
          />
          <Party isFlexible align="right" {...counterpart} />
        </Row>
      )}
    </Inset>
  );
}

interface PartyProps {
  name: string;
  detail: string | null;
  align?: 'right';
  isFlexible?: boolean;
}

function Party({ name, detail, align, isFlexible }: PartyProps): ReactNode {
  return (
    <Column gap={0} isFlexible={isFlexible}>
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
