import type { CorrectionSubject } from '@/components/clock/correctionSubject';
import { CorrectionFormScreen } from '@/screens/clock/CorrectionFormScreen';
import { OnDutyScreen } from '@/screens/clock/OnDutyScreen';
import { TimecardScreen } from '@/screens/clock/TimecardScreen';
import { WorkAreaFormScreen } from '@/screens/clock/WorkAreaFormScreen';
import { WorkAreasScreen } from '@/screens/clock/WorkAreasScreen';
import type { RouteTable } from '../types';

export type ClockParamList = {
  Timecard: { memberId?: string; period?: string } | undefined;
  CorrectionForm: CorrectionSubject;
  OnDuty: undefined;
  WorkAreas: undefined;
  /** Without `unitId` it edits the organization's default. */
  WorkAreaForm: { unitId?: string };
};

export const clockRoutes: RouteTable<ClockParamList> = {
  Timecard: { component: TimecardScreen },
  CorrectionForm: { component: CorrectionFormScreen, isModal: true },
  OnDuty: { component: OnDutyScreen },
  WorkAreas: { component: WorkAreasScreen },
  WorkAreaForm: { component: WorkAreaFormScreen, isModal: true },
};
