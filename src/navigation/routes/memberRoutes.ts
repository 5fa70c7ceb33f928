import { MemberDetailScreen } from '@/screens/members/MemberDetailScreen';
import { MemberFormScreen } from '@/screens/members/MemberFormScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import type { RouteTable } from '../types';

export type MemberParamList = {
  Members: undefined;
  MemberDetail: { memberId: string };
  MemberForm: { memberId?: string } | undefined;
};

export const memberRoutes: RouteTable<MemberParamList> = {
  Members: { component: MembersScreen },
  MemberDetail: { component: MemberDetailScreen },
  MemberForm: { component: MemberFormScreen, isModal: true },
};
