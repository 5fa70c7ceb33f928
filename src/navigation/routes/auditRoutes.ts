import { AuditLogScreen } from '@/screens/audit/AuditLogScreen';
import { ShiftHistoryScreen } from '@/screens/audit/ShiftHistoryScreen';
import type { RouteTable } from '../types';

export type AuditParamList = {
  AuditLog: { memberId?: string } | undefined;
  ShiftHistory: { shiftId: string };
};

export const auditRoutes: RouteTable<AuditParamList> = {
  AuditLog: { component: AuditLogScreen },
  ShiftHistory: { component: ShiftHistoryScreen },
};
