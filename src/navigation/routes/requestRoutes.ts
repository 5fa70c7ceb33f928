import type { RouteTable } from '../types';

export type RequestParamList = {
  SwapForm: { type: 'swap' | 'cover'; shiftId?: string };
  RequestDetail: {
    kind: 'swap' | 'bid' | 'time_off' | 'correction';
    id: string;
  };
};

export const requestRoutes: Partial<RouteTable<RequestParamList>> = {};
