import type { CatalogKind } from '@/hooks/resources/useCatalog';
import { CatalogFormScreen } from '@/screens/organization/CatalogFormScreen';
import { CatalogScreen } from '@/screens/organization/CatalogScreen';
import { OrganizationFormScreen } from '@/screens/organization/OrganizationFormScreen';
import { OrganizationSettingsScreen } from '@/screens/organization/OrganizationSettingsScreen';
import type { RouteTable } from '../types';

export type OrganizationParamList = {
  OrganizationSettings: undefined;
  OrganizationForm: {
    section: 'general' | 'payPeriod' | 'grace' | 'swapCredit';
  };
  Catalog: { kind: CatalogKind };
  CatalogForm: { kind: CatalogKind; recordId?: string };
};

export const organizationRoutes: RouteTable<OrganizationParamList> = {
  OrganizationSettings: { component: OrganizationSettingsScreen },
  OrganizationForm: { component: OrganizationFormScreen, isModal: true },
  Catalog: { component: CatalogScreen },
  CatalogForm: { component: CatalogFormScreen, isModal: true },
};
