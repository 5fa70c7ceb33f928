import type { RouteTable } from '../types';

export type ImportParamList = {
  Import: { kind?: 'members' | 'shifts' } | undefined;
  Export: undefined;
};

export const importRoutes: Partial<RouteTable<ImportParamList>> = {};
