import type { IconAppearance } from '@/components/common';
import { getPtoKind, type PtoKind } from '@/utils/pto';

const appearances: Record<PtoKind, IconAppearance> = {
  vacation: { icon: 'sun', tone: 'green' },
  sick: { icon: 'thermometer', tone: 'blue' },
  compTime: { icon: 'clock', tone: 'violet' },
  other: { icon: 'calendar', tone: 'green' },
};

export function getPtoAppearance(ptoTypeName: string): IconAppearance {
  return appearances[getPtoKind(ptoTypeName)];
}
