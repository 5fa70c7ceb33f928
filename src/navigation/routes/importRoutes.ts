import { ExportScreen } from '@/screens/imports/ExportScreen';
import { ImportScreen } from '@/screens/imports/ImportScreen';
import type { ImportKind } from '@/services/api/schema';
import type { RouteTable } from '../types';

export type ImportParamList = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
};

export const importRoutes: RouteTable<ImportParamList> = {
  Import: { component: ImportScreen },
  Export: { component: ExportScreen },
};
