import type { RouteTable } from '../types';

export type ScheduleParamList = {
  ShiftDetail: { shiftId: string };
  ShiftForm: { shiftId?: string; isOpen?: boolean; date?: string } | undefined;
  Drafts: undefined;
  CopyWeek: undefined;
};

export const scheduleRoutes: Partial<RouteTable<ScheduleParamList>> = {};
