import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { ScheduleStatus } from '@/services/api/schema';
import { addDays } from '@/utils/dates';

export const warningDayCount = 28;

export function ScheduleNotices({
  status: { lastPublishedDate, draftCount },
}: {
  status: ScheduleStatus;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <>
      {lastPublishedDate !== null &&
        lastPublishedDate <= addDays(today, warningDayCount) && (
          <Notice
            tone="amber"
            text={t(
              lastPublishedDate < today
                ? 'admin.scheduleEnded'
                : 'admin.scheduleEnds',
              { date: formatter.formatDate(lastPublishedDate) },
            )}
            action={{
              label: t('admin.extendSchedule'),
              onPress: () => navigation.navigate('Rotations'),
            }}
          />
        )}
      {draftCount > 0 && (
        <Notice
          icon="edit-3"
          text={t('admin.unpublishedDrafts', { count: draftCount })}
          action={{
            label: t('admin.reviewDrafts'),
            onPress: () => navigation.navigate('Drafts'),
          }}
        />
      )}
    </>
  );
}
