import type { RouteTable } from '../types';

export type AdminParamList = {
  AdminHome: undefined;
};

export const adminRoutes: Partial<RouteTable<AdminParamList>> = {};
