import type { RouteTable } from '../types';

export type AuditParamList = {
  AuditLog: { memberId?: string } | undefined;
  ShiftHistory: { shiftId: string };
};

export const auditRoutes: Partial<RouteTable<AuditParamList>> = {};
