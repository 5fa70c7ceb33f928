import type { Member, MemberInput } from '@/services/api/schema';

export type MemberValues = Required<
  Omit<MemberInput, 'id' | 'active' | 'sendInvitation'>
>;

export function toMemberValues(member?: Member): MemberValues {
  return {
    displayName: member?.displayName ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? null,
    role: member?.role ?? 'worker',
    unitIds: member?.unitIds ?? [],
    positionIds: member?.positionIds ?? [],
    employeeNumber: member?.employeeNumber ?? null,
    hireDate: member?.hireDate ?? null,
  };
}
