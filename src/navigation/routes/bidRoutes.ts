import { RankingPolicyScreen } from '@/screens/bids/RankingPolicyScreen';
import { ShiftBidsScreen } from '@/screens/bids/ShiftBidsScreen';
import { FillVacancyScreen } from '@/screens/vacancy/FillVacancyScreen';
import { SplitShiftScreen } from '@/screens/vacancy/SplitShiftScreen';
import type { RouteTable } from '../types';

export type BidParamList = {
  ShiftBids: { shiftId: string };
  /** `partIds` are open shifts to fill one after another, `shiftId` among them. */
  FillVacancy: { shiftId: string; partIds?: string[] };
  SplitShift: { shiftId: string };
  RankingPolicy: undefined;
};

export const bidRoutes: RouteTable<BidParamList> = {
  ShiftBids: { component: ShiftBidsScreen },
  FillVacancy: { component: FillVacancyScreen },
  SplitShift: { component: SplitShiftScreen, isModal: true },
  RankingPolicy: { component: RankingPolicyScreen, isModal: true },
};
