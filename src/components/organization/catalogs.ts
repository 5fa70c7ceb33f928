import type { IconAppearance } from '@/components/common';
import type { CatalogKind } from '@/hooks/resources/useCatalog';

export const catalogKinds: CatalogKind[] = ['units', 'positions', 'ptoTypes'];

export const catalogIcons: Record<CatalogKind, IconAppearance> = {
  units: { icon: 'map-pin', tone: 'blue' },
  positions: { icon: 'award', tone: 'violet' },
  ptoTypes: { icon: 'sun', tone: 'green' },
};
