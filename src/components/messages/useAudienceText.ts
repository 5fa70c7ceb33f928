import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useRecordName } from '@/hooks/useRecordName';
import type { Message } from '@/services/api/schema';

/** "To everyone", "To Station 1, Dispatch", "To 3 people" or "To you". */
export function useAudienceText({ audience, recipientCount }: Message): string {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const ownMemberId = useCurrentMember().id;
  const { all, unitIds = [], memberIds = [] } = audience;

  if (all) return t('messages.audience.everyone');
  if (memberIds.length === 0)
    return t('messages.audience.units', {
      names: unitIds.map(getRecordName).join(', '),
    });
  return recipientCount === 1 && memberIds.includes(ownMemberId)
    ? t('messages.audience.you')
    : t('messages.audience.people', { count: recipientCount });
}
