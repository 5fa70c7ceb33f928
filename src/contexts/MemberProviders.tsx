import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { LaunchState } from '@/components/common/LaunchState';
import { organizationQuery } from '@/hooks/resources/useOrganizationSettings';
import { type ApiQuery, useGlobalApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { Member, Organization } from '@/services/api/schema';
import { MemberContext } from './MemberContext';
import { PunchQueueProvider } from './PunchQueueContext';
import { useSession } from './SessionContext';

const currentMemberQuery: ApiQuery<Member> = {
  queryKey: ['me'],
  topics: ['members'],
  isPersisted: true,
  load: (api) => unwrapResponse(api.GET('/me')),
};

function indexRecordNames({
  units,
  positions,
  ptoTypes,
}: Organization): Map<string, string> {
  return new Map(
    [...units, ...positions, ...ptoTypes].map(({ id, name }) => [id, name]),
  );
}

/** The contexts of a signed-in member. Children render once the member and organization are cached or loaded. */
export function MemberProviders({ children }: PropsWithChildren): ReactNode {
  const { discardSession } = useSession();
  const {
    data: member,
    error: memberError,
    refetch: refetchMember,
  } = useGlobalApiQuery(currentMemberQuery);
  const {
    data: organization,
    error: organizationError,
    refetch: refetchOrganization,
  } = useGlobalApiQuery(organizationQuery);
  const value = useMemo(
    () =>
      member && organization
        ? {
            member,
            organization,
            recordNamesById: indexRecordNames(organization),
          }
        : null,
    [member, organization],
  );

  useEffect(() => {
    if (hasErrorCode(memberError, 'not_enrolled')) void discardSession();
  }, [memberError, discardSession]);

  if (!value) {
    return (
      <LaunchState
        error={memberError ?? organizationError}
        onRetry={() => Promise.all([refetchMember(), refetchOrganization()])}
      />
    );
  }
  return (
    <MemberContext value={value}>
      <PunchQueueProvider>{children}</PunchQueueProvider>
    </MemberContext>
  );
}
