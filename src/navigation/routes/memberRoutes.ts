import type { RouteTable } from '../types';

export type MemberParamList = {
  Members: undefined;
  MemberDetail: { memberId: string };
  MemberForm: { memberId?: string } | undefined;
};

export const memberRoutes: Partial<RouteTable<MemberParamList>> = {};
