import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  type IconAppearance,
  MetaRow,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { PtoLedgerCause, PtoLedgerEntry } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { AmountRow } from './AmountRow';

const appearances: Record<PtoLedgerCause, IconAppearance> = {
  adjustment: { icon: 'sliders', tone: 'gray' },
  import: { icon: 'upload', tone: 'gray' },
  accrual: { icon: 'trending-up', tone: 'green' },
  comp_time: { icon: 'clock', tone: 'violet' },
  request: { icon: 'send', tone: 'amber' },
  approval: { icon: 'check', tone: 'blue' },
  denial: { icon: 'x', tone: 'red' },
  cancellation: { icon: 'slash', tone: 'gray' },
  refund: { icon: 'rotate-ccw', tone: 'green' },
  absence: { icon: 'user-x', tone: 'blue' },
};

export function LedgerEntryRow({
  entry,
}: {
  entry: PtoLedgerEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { startDate, endDate, requestId } = entry;

  return (
    <Card
      style={styles.card}
      onPress={
        requestId
          ? () =>
              navigation.navigate('RequestDetail', {
                kind: 'time_off',
                id: requestId,
              })
          : undefined
      }
    >
      <AmountRow
        {...appearances[entry.cause]}
        title={t(`timeOff.ledger.causes.${entry.cause}`)}
        subtitle={
          startDate &&
          endDate &&
          t('timeOff.ledger.forDates', {
            dates: formatter.formatDateRange({ startDate, endDate }),
          })
        }
      >
        <EntryAmount entry={entry} />
      </AmountRow>
      {entry.reason !== '' && (
        <MetaRow icon="message-square" color="text" text={entry.reason} />
      )}
      <AppText variant="caption" color="secondaryText">
        {joinDetails(
          formatter.formatDateOf(entry.createdAt, 'withYear'),
          entry.actor?.displayName,
        )}
      </AppText>
    </Card>
  );
}

/** The change of `available` and its result, or the amount that a pending request holds or releases. */
function EntryAmount({ entry }: { entry: PtoLedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { availableChange, pendingChange } = entry;
  const changesOnlyPending = availableChange === 0 && pendingChange !== 0;
  const sign = availableChange < 0 ? '−' : '+';

  return (
    <>
      {changesOnlyPending ? (
        <AppText variant="section" color="secondaryText">
          {formatter.formatNumber(Math.abs(pendingChange))}
        </AppText>
      ) : (
        <AppText
          variant="section"
          color={availableChange > 0 ? 'green' : 'text'}
        >
          {sign + formatter.formatNumber(Math.abs(availableChange))}
        </AppText>
      )}
      <AppText variant="caption" color="secondaryText">
        {changesOnlyPending
          ? t(
              pendingChange > 0
                ? 'timeOff.ledger.held'
                : 'timeOff.ledger.released',
            )
          : t('timeOff.ledger.balanceAfter', {
              amount: formatter.formatNumber(entry.availableAfter),
            })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
