import type { RouteTable } from '../types';

export type PayrollParamList = {
  TeamTimecards: { period?: string } | undefined;
  PayRules: undefined;
  PayrollExports: { period?: string } | undefined;
};

export const payrollRoutes: Partial<RouteTable<PayrollParamList>> = {};
