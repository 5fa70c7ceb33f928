import type { IconName } from '@/components/common';
import type { ToneName } from '@/theme';
import { getPtoKind, type PtoKind } from '@/utils/pto';

interface PtoAppearance {
  icon: IconName;
  tone: ToneName;
}

const appearances: Record<PtoKind, PtoAppearance> = {
  vacation: { icon: 'sun', tone: 'green' },
  sick: { icon: 'thermometer', tone: 'blue' },
  compTime: { icon: 'clock', tone: 'violet' },
  other: { icon: 'calendar', tone: 'green' },
};

export function getPtoAppearance(ptoTypeName: string): PtoAppearance {
  return appearances[getPtoKind(ptoTypeName)];
}
