import type { IconName } from '@/components/common';
import type { CatalogKind } from '@/hooks/useCatalog';
import type { ToneName } from '@/theme';

export const catalogKinds: CatalogKind[] = ['units', 'positions', 'ptoTypes'];

export const catalogIcons: Record<
  CatalogKind,
  { icon: IconName; tone: ToneName }
> = {
  units: { icon: 'map-pin', tone: 'blue' },
  positions: { icon: 'award', tone: 'violet' },
  ptoTypes: { icon: 'sun', tone: 'green' },
};
