import type { TFunction } from 'i18next';
import type { IconName } from '@/components/common';
import type { CatalogKind } from '@/hooks/resources/useCatalog';
import type {
  Organization,
  OrganizationSetup,
  PtoUnit,
} from '@/services/api/schema';
import type { ToneName } from '@/theme';
import { type SettingsValues, toSettings } from './settingsValues';

export const sectors = [
  { name: 'fire', icon: 'truck', tone: 'red' },
  { name: 'police', icon: 'shield', tone: 'blue' },
  { name: 'ems', icon: 'activity', tone: 'green' },
  { name: 'dispatch', icon: 'headphones', tone: 'amber' },
  { name: 'hospital', icon: 'heart', tone: 'violet' },
  { name: 'other', icon: 'briefcase', tone: 'gray' },
] as const satisfies { name: string; icon: IconName; tone: ToneName }[];

export type Sector = (typeof sectors)[number]['name'];

export interface CatalogDraft {
  name: string;
  /** For a PTO type. Hours when absent. */
  unit?: PtoUnit;
}

export interface SetupValues
  extends SettingsValues, Record<CatalogKind, CatalogDraft[]> {
  adminName: string;
  sector: Sector;
}

export function listDefaultDrafts(
  t: TFunction,
  sector: Sector,
  kind: CatalogKind,
): CatalogDraft[] {
  return t(`organization.sectors.${sector}.${kind}`, {
    returnObjects: true,
  }).map((name) => ({ name }));
}

export function buildInitialValues(
  t: TFunction,
  organization: Organization,
  timeZone: string,
): SetupValues {
  const sector = 'fire';
  return {
    adminName: '',
    sector,
    settings: { ...toSettings(organization), name: '', timeZone },
    units: listDefaultDrafts(t, sector, 'units'),
    positions: listDefaultDrafts(t, sector, 'positions'),
    ptoTypes: listDefaultDrafts(t, sector, 'ptoTypes'),
  };
}

export function removeBlankDrafts(drafts: CatalogDraft[]): CatalogDraft[] {
  return drafts.filter(({ name }) => name.trim() !== '');
}

export function toOrganizationSetup({
  adminName,
  settings,
  units,
  positions,
  ptoTypes,
}: SetupValues): OrganizationSetup {
  return {
    adminName,
    settings,
    units: removeBlankDrafts(units),
    positions: removeBlankDrafts(positions),
    ptoTypes: removeBlankDrafts(ptoTypes).map(({ name, unit = 'hours' }) => ({
      name,
      unit,
    })),
  };
}
