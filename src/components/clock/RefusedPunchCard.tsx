import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconTile,
  ListRow,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useDiscardPunches } from '@/hooks/resources/useClock';
import { useTimecard } from '@/hooks/resources/useTimecard';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import type { RefusedEntry } from '@/services/punchQueue/entryStore';
import { getDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';
import { suggestCorrection } from './correctionSubject';

interface RefusedPunchCardProps {
  entry: RefusedEntry;
  nextEntry: RefusedEntry | undefined;
}

export function RefusedPunchCard({
  entry,
  nextEntry,
}: RefusedPunchCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const organization = useOrganization();
  const discardPunches = useDiscardPunches();
  const { describeBlockedReason } = useProblemText();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const date = getDate(entry.deviceTime, organization.timeZone);
  // The pair that the punch belongs to can start in the period before.
  const timecardQueries = [
    useTimecard(findPayPeriod(organization, date, -1).startDate),
    useTimecard(findPayPeriod(organization, date).startDate),
  ];
  const time = formatter.formatDateTime(entry.deviceTime);

  function openCorrectionForm(): void {
    const punches = timecardQueries
      .flatMap(({ data }) => data?.days ?? [])
      .flatMap((day) => day.punches);
    navigation.navigate(
      'CorrectionForm',
      suggestCorrection(entry, nextEntry, punches),
    );
  }

  return (
    <Card accent="red">
      <ListRow
        isCompact
        leading={<IconTile icon="alert-circle" tone="red" />}
        title={t(`clock.queue.refused.${entry.kind}`)}
        subtitle={time}
      />
      <AppText variant="small" color="secondaryText">
        {describeBlockedReason({ code: entry.refusalCode })}
      </AppText>
      <Column gap={4}>
        <Button
          label={t('clock.queue.sendAsCorrection')}
          isLoading={timecardQueries.some((query) => query.isLoading)}
          onPress={openCorrectionForm}
        />
        <Button
          variant="dangerLink"
          label={t('common.form.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      </Column>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('clock.queue.discardTitle')}
          message={t('clock.queue.discardMessage', { time })}
          confirmLabel={t('clock.queue.discardConfirm')}
          onConfirm={() => discardPunches([entry.clientId])}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
