import { CopyWeekScreen } from '@/screens/schedule/CopyWeekScreen';
import { DraftsScreen } from '@/screens/schedule/DraftsScreen';
import { ShiftDetailScreen } from '@/screens/schedule/ShiftDetailScreen';
import { ShiftFormScreen } from '@/screens/schedule/ShiftFormScreen';
import type { RouteTable } from '../types';

export type ScheduleParamList = {
  ShiftDetail: { shiftId: string };
  ShiftForm: { shiftId?: string; isOpen?: boolean; date?: string } | undefined;
  Drafts: undefined;
  CopyWeek: undefined;
};

export const scheduleRoutes: RouteTable<ScheduleParamList> = {
  ShiftDetail: { component: ShiftDetailScreen },
  ShiftForm: { component: ShiftFormScreen, isModal: true },
  Drafts: { component: DraftsScreen },
  CopyWeek: { component: CopyWeekScreen, isModal: true },
};
