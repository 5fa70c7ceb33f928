import type { IconAppearance } from '@/components/common';
import type { NotificationCategory } from '@/services/api/schema';

export const categoryTiles: Record<NotificationCategory, IconAppearance> = {
  reminder: { icon: 'calendar', tone: 'blue' },
  open_shift: { icon: 'plus-square', tone: 'violet' },
  bid: { icon: 'award', tone: 'violet' },
  swap: { icon: 'repeat', tone: 'blue' },
  pto: { icon: 'sun', tone: 'green' },
  event: { icon: 'flag', tone: 'amber' },
  message: { icon: 'mail', tone: 'blue' },
};

/** In display order. */
export const notificationCategories = Object.keys(
  categoryTiles,
) as NotificationCategory[];
