import type { RouteTable } from '../types';

export type TimeOffParamList = {
  TimeOff: { memberId?: string } | undefined;
  TimeOffForm: { date?: string } | undefined;
  RecordAbsence: { shiftId: string };
  PtoBalances: undefined;
  AccrualPolicies: undefined;
};

export const timeOffRoutes: Partial<RouteTable<TimeOffParamList>> = {};
