import type { RouteTable } from '../types';

export type BidParamList = {
  ShiftBids: { shiftId: string };
  FillVacancy: { shiftId: string };
  SplitShift: { shiftId: string };
  RankingPolicy: undefined;
};

export const bidRoutes: Partial<RouteTable<BidParamList>> = {};
