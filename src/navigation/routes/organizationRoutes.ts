import type { RouteTable } from '../types';

export type OrganizationParamList = {
  OrganizationSettings: undefined;
};

export const organizationRoutes: Partial<RouteTable<OrganizationParamList>> =
  {};
