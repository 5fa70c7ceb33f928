import type { RouteTable } from '../types';

export type ClockParamList = {
  Timecard: { memberId?: string; period?: string } | undefined;
  OnDuty: undefined;
  WorkAreas: undefined;
};

export const clockRoutes: Partial<RouteTable<ClockParamList>> = {};
