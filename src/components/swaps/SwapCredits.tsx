import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { SwapCredit } from '@/services/api/schema';

/** Says whose timecard gets the hours of each shift. */
export function SwapCredits({ credits }: { credits: SwapCredit[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ownMemberId = useCurrentMember().id;
  if (credits.length === 0) return null;

  function describeCredit({ member, shiftStart }: SwapCredit): string {
    const date = formatter.formatDateOf(shiftStart, 'monthDay');
    if (!member) return t('requests.credits.toAnyone', { date });
    return member.id === ownMemberId
      ? t('requests.credits.toYou', { date })
      : t('requests.credits.toMember', { date, name: member.displayName });
  }

  return (
    <MetaRow icon="file-text" text={credits.map(describeCredit).join('\n')} />
  );
}
