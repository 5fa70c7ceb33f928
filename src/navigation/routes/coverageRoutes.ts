import type { RouteTable } from '../types';

export type CoverageParamList = {
  Coverage: { date?: string } | undefined;
  StaffingRequirements: undefined;
};

export const coverageRoutes: Partial<RouteTable<CoverageParamList>> = {};
