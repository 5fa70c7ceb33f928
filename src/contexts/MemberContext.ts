import { createContext } from 'react';
import type { Member, Organization } from '@/services/api/schema';
import { useRequiredContext } from './useRequiredContext';

export const MemberContext = createContext<{
  member: Member;
  organization: Organization;
  /** The names of the organization's units, positions and PTO types. */
  recordNamesById: Map<string, string>;
} | null>(null);

export function useCurrentMember(): Member {
  return useRequiredContext(MemberContext, 'MemberContext').member;
}

export function useOrganization(): Organization {
  return useRequiredContext(MemberContext, 'MemberContext').organization;
}
