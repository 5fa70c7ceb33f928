import { AccrualAssignmentScreen } from '@/screens/timeOff/AccrualAssignmentScreen';
import { AccrualPoliciesScreen } from '@/screens/timeOff/AccrualPoliciesScreen';
import { AccrualPolicyFormScreen } from '@/screens/timeOff/AccrualPolicyFormScreen';
import { AccrualPolicyScreen } from '@/screens/timeOff/AccrualPolicyScreen';
import { PtoAdjustmentScreen } from '@/screens/timeOff/PtoAdjustmentScreen';
import { PtoBalancesScreen } from '@/screens/timeOff/PtoBalancesScreen';
import { PtoLedgerScreen } from '@/screens/timeOff/PtoLedgerScreen';
import { RecordAbsenceScreen } from '@/screens/timeOff/RecordAbsenceScreen';
import { SickCallScreen } from '@/screens/timeOff/SickCallScreen';
import { TimeOffFormScreen } from '@/screens/timeOff/TimeOffFormScreen';
import { TimeOffRequestsScreen } from '@/screens/timeOff/TimeOffRequestsScreen';
import { TimeOffScreen } from '@/screens/timeOff/TimeOffScreen';
import type { AccrualPolicy } from '@/services/api/schema';
import type { RouteTable } from '../types';

/** Without `memberId` a route is about the signed-in member. */
export type TimeOffParamList = {
  TimeOff: { memberId?: string } | undefined;
  TimeOffRequests: { memberId?: string };
  TimeOffForm: { date?: string } | undefined;
  SickCall: undefined;
  RecordAbsence: { shiftId: string };
  PtoLedger: { memberId?: string; ptoTypeId: string };
  PtoAdjustment: { memberId?: string; ptoTypeId?: string };
  PtoBalances: undefined;
  AccrualPolicies: undefined;
  AccrualPolicy: { policyId: string };
  AccrualPolicyForm: { policy: AccrualPolicy } | undefined;
  AccrualAssignment: { policy: AccrualPolicy };
};

export const timeOffRoutes: RouteTable<TimeOffParamList> = {
  TimeOff: { component: TimeOffScreen },
  TimeOffRequests: { component: TimeOffRequestsScreen },
  TimeOffForm: { component: TimeOffFormScreen, isModal: true },
  SickCall: { component: SickCallScreen },
  RecordAbsence: { component: RecordAbsenceScreen, isModal: true },
  PtoLedger: { component: PtoLedgerScreen },
  PtoAdjustment: { component: PtoAdjustmentScreen, isModal: true },
  PtoBalances: { component: PtoBalancesScreen },
  AccrualPolicies: { component: AccrualPoliciesScreen },
  AccrualPolicy: { component: AccrualPolicyScreen },
  AccrualPolicyForm: { component: AccrualPolicyFormScreen, isModal: true },
  AccrualAssignment: { component: AccrualAssignmentScreen, isModal: true },
};
