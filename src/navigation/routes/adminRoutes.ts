import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';
import type { RouteTable } from '../types';

export type AdminParamList = {
  AdminHome: undefined;
};

export const adminRoutes: RouteTable<AdminParamList> = {
  AdminHome: { component: AdminHomeScreen },
};
