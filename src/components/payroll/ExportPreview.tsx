import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/common';
import { useProblemText } from '@/hooks/useProblemText';
import type { MemberRef, PayrollExportPreview } from '@/services/api/schema';
import { CreateExportSheet } from './CreateExportSheet';
import { ExportCard } from './ExportCard';

const maxNameCount = 8;

/** What the next export of a pay period would hold, whom it would omit, and the button that creates it. */
export function ExportPreview({
  preview,
}: {
  preview: PayrollExportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeBlockedReason } = useProblemText();
  const [isConfirming, setIsConfirming] = useState(false);
  const { summary, unnumberedMembers, blockedReason } = preview;
  const { omittedMembers = [], periodStart, revision } = summary;

  function formatNames(members: MemberRef[]): string {
    const names = members
      .slice(0, maxNameCount)
      .map(({ displayName }) => displayName)
      .join(', ');
    const moreCount = members.length - maxNameCount;
    return moreCount > 0
      ? t('payroll.exports.moreNames', { names, moreCount })
      : names;
  }

  return (
    <>
      {!blockedReason && (
        <ExportCard summary={summary}>
          <Button
            icon="download"
            label={t(
              revision > 1
                ? 'payroll.exports.createRevision'
                : 'payroll.exports.create',
            )}
            onPress={() => setIsConfirming(true)}
          />
        </ExportCard>
      )}
      {blockedReason &&
        (revision > 1 ? (
          <Notice
            tone="green"
            icon="check-circle"
            text={t('payroll.exports.upToDate')}
          />
        ) : (
          <Notice text={describeBlockedReason(blockedReason)} />
        ))}
      {omittedMembers.length > 0 &&
        blockedReason?.code !== 'period_not_ended' && (
          <Notice
            tone="amber"
            text={t('payroll.exports.omittedNames', {
              names: formatNames(omittedMembers),
            })}
            action={{
              label: t('payroll.exports.review'),
              onPress: () =>
                navigation.navigate('TeamTimecards', { period: periodStart }),
            }}
          />
        )}
      {unnumberedMembers.length > 0 && (
        <Notice
          tone="amber"
          icon="hash"
          text={t('payroll.exports.unnumberedNames', {
            names: formatNames(unnumberedMembers),
          })}
          action={{
            label: t('payroll.exports.openMembers'),
            onPress: () => navigation.navigate('Members'),
          }}
        />
      )}
      {isConfirming && (
        <CreateExportSheet
          summary={summary}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
