import { useTranslation } from 'react-i18next';
import { warningDayCount } from '@/components/admin/ScheduleNotices';
import type { IconName } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { Rotation } from '@/services/api/schema';
import type { ToneName } from '@/theme';
import { addDays } from '@/utils/dates';

interface PublicationStatus {
  text: string;
  tone: ToneName;
  icon: IconName;
}

export function usePublicationStatus({
  archived,
  unfinishedGeneration,
  publishedThroughDate,
}: Rotation): PublicationStatus {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const warningDate = addDays(useToday(), warningDayCount);
  if (archived)
    return {
      text: t('rotations.status.archived'),
      tone: 'gray',
      icon: 'archive',
    };
  if (unfinishedGeneration)
    return {
      text: t('rotations.status.unfinished'),
      tone: 'amber',
      icon: 'alert-triangle',
    };
  if (!publishedThroughDate)
    return {
      text: t('rotations.status.unpublished'),
      tone: 'gray',
      icon: 'edit-3',
    };

  const text = t('rotations.status.publishedThrough', {
    date: formatter.formatDate(publishedThroughDate, 'withYear'),
  });
  return publishedThroughDate <= warningDate
    ? { text, tone: 'amber', icon: 'alert-triangle' }
    : { text, tone: 'green', icon: 'check-circle' };
}
