import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '@/components/common';
import { useShowToast } from '@/contexts/ToastContext';
import type { ClockLocation } from '@/hooks/device/useLocation';
import { usePunchRecorder } from '@/hooks/resources/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { PunchKind } from '@/services/api/schema';
import type { ClockedInState, ClockedOutState, ClockState } from './clockState';
import { ReportOutSheet } from './ReportOutSheet';

interface PunchButtonsProps<State> {
  state: State;
  isDisabled: boolean;
  onPunch: (kind: PunchKind, reportedTime?: string) => void;
}

export function ClockButtons({
  state,
  location,
}: {
  state: ClockState;
  location: ClockLocation | null;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { recordPunch, recentPunch, hasFailed } = usePunchRecorder(
    ({ kind, deviceTime }) =>
      showToast(
        'success',
        t(`clock.stored.${kind}`, { time: formatter.formatTime(deviceTime) }),
      ),
  );
  const buttonProps = {
    isDisabled:
      !!recentPunch || (!!location && location.permission !== 'granted'),
    onPunch: (kind: PunchKind, reportedTime?: string) =>
      recordPunch({
        kind,
        reportedTime,
        readPosition: reportedTime ? undefined : location?.readPunchPosition,
      }),
  };

  return (
    <>
      {hasFailed && <Notice tone="red" text={t('clock.storageFailed')} />}
      {state.isClockedIn ? (
        <ClockOutButtons state={state} {...buttonProps} />
      ) : (
        <ClockInButtons state={state} {...buttonProps} />
      )}
    </>
  );
}

function ClockInButtons({
  state: { arrival, block, isKnown },
  isDisabled,
  onPunch,
}: PunchButtonsProps<ClockedOutState>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const isEarly = arrival === 'early' || arrival === 'farAhead';

  function clockIn(): void {
    setIsConfirming(false);
    onPunch('in');
  }

  return (
    <>
      {!isKnown && !isDisabled && (
        <Button
          variant="link"
          label={t('clock.clockOutInstead')}
          onPress={() => onPunch('out')}
        />
      )}
      <Button
        isLarge
        variant="success"
        icon="log-in"
        label={t('clock.clockIn')}
        isDisabled={isDisabled}
        onPress={isEarly ? () => setIsConfirming(true) : clockIn}
      />
      {isConfirming && block && (
        <ConfirmSheet
          title={t('clock.early.title')}
          message={t(
            arrival === 'farAhead'
              ? 'clock.early.farAheadMessage'
              : 'clock.early.message',
            {
              start: formatter.formatTime(block.start),
              onTimeFrom: formatter.formatTime(block.onTimeFrom),
            },
          )}
          confirmLabel={t('clock.early.confirm')}
          cancelLabel={t('clock.early.wait')}
          onConfirm={clockIn}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ClockOutButtons({
  state,
  isDisabled,
  onPunch,
}: PunchButtonsProps<ClockedInState>): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);

  function reportOut(reportedTime: string): void {
    setIsReporting(false);
    onPunch('out', reportedTime);
  }

  return (
    <>
      {state.canReportOut && (
        <Button
          variant="secondary"
          icon="rotate-ccw"
          label={t('clock.report.open')}
          isDisabled={isDisabled}
          onPress={() => setIsReporting(true)}
        />
      )}
      <Button
        isLarge
        variant="danger"
        icon="log-out"
        label={t(state.canReportOut ? 'clock.clockOutNow' : 'clock.clockOut')}
        isDisabled={isDisabled}
        onPress={() => onPunch('out')}
      />
      {isReporting && (
        <ReportOutSheet
          state={state}
          onReport={reportOut}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
