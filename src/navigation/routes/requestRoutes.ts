import { RequestDetailScreen } from '@/screens/requests/RequestDetailScreen';
import { SwapFormScreen } from '@/screens/requests/SwapFormScreen';
import type { RequestKind, SwapType } from '@/services/api/schema';
import type { RouteTable } from '../types';

export type RequestParamList = {
  SwapForm: { type: SwapType; shiftId?: string };
  RequestDetail: { kind: RequestKind; id: string };
};

export const requestRoutes: RouteTable<RequestParamList> = {
  SwapForm: { component: SwapFormScreen, isModal: true },
  RequestDetail: { component: RequestDetailScreen },
};
