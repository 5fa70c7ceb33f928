import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FigureRow, missingValue } from '@/components/clock/FigureRow';
import {
  AppText,
  Badge,
  type BadgeProps,
  Card,
  Divider,
  Icon,
  MetaRow,
  Row,
  Touchable,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize } from '@/utils/text';
import { getExceptionTone, listExceptionBadges } from './exceptionBadges';
import {
  countPairMinutes,
  isStoredPunch,
  listPunches,
  type PunchPair,
  type ShownDay,
} from './timecardDays';

interface DayCardProps {
  day: ShownDay;
  hasPendingCorrection: boolean;
  onPress: () => void;
  /** A button below the figures. */
  action?: ReactNode;
}

export function DayCard({
  day,
  hasPendingCorrection,
  onPress,
  action,
}: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isApprover = useCurrentMember().role !== 'worker';
  const punches = listPunches(day.pairs);
  const storedPunches = punches.filter(isStoredPunch);
  const hasDetails = punches.length > 0 || day.replacedPunches.length > 0;

  const badges: BadgeProps[] = listExceptionBadges(t, day);
  if (!punches.every(isStoredPunch))
    badges.push({ label: t('clock.queue.notSent'), icon: 'upload-cloud' });
  if (isApprover && storedPunches.some((punch) => punch.hasClockMismatch))
    badges.push({
      label: t('clock.timecard.clockMismatch'),
      tone: 'amber',
      icon: 'smartphone',
    });
  if (hasPendingCorrection)
    badges.push({ label: t('clock.timecard.inReview'), tone: 'blue' });
  if (
    day.replacedPunches.length > 0 ||
    storedPunches.some((punch) => punch.correctionId)
  )
    badges.push({ label: t('clock.timecard.corrected'), icon: 'check' });

  return (
    <Card
      accent={
        getExceptionTone(day) ?? (day.timeOffMinutes > 0 ? 'green' : undefined)
      }
    >
      <Touchable
        disabled={!hasDetails}
        onPress={onPress}
        style={styles.content}
      >
        <Row isWrapping gap={6}>
          <AppText variant="strong" style={styles.date}>
            {capitalize(formatter.formatDate(day.date))}
          </AppText>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {hasDetails && badges.length === 0 && <Icon name="chevron-right" />}
        </Row>
        {day.pairs.map((pair, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <PairFigures pair={pair} />
          </Fragment>
        ))}
        {day.pairs.length > 1 && (
          <MetaRow
            icon="clock"
            text={t('clock.timecard.dayTotal', {
              duration: formatter.formatDuration(day.workedMinutes),
            })}
          />
        )}
        {day.timeOffMinutes > 0 && (
          <MetaRow
            icon="sun"
            color="green"
            text={t('clock.timecard.paidTimeOff', {
              duration: formatter.formatDuration(day.timeOffMinutes),
            })}
          />
        )}
        {day.replacedPunches.map((punch) => (
          <MetaRow
            key={punch.id}
            icon="corner-down-right"
            text={t(`clock.timecard.replacedPunch.${punch.kind}`, {
              time: formatter.formatTime(punch.deviceTime),
            })}
          />
        ))}
      </Touchable>
      {action}
    </Card>
  );
}

function PairFigures({ pair }: { pair: PunchPair }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const minutes = countPairMinutes(pair);
  return (
    <FigureRow
      figures={[
        {
          label: t('clock.timecard.in'),
          value: pair.in
            ? formatter.formatTime(pair.in.deviceTime)
            : missingValue,
        },
        {
          label: t('clock.timecard.out'),
          value: pair.out
            ? formatter.formatTimeAfter(
                pair.out.deviceTime,
                (pair.in ?? pair.out).deviceTime,
              )
            : missingValue,
        },
        {
          label: t('clock.timecard.hours'),
          value:
            minutes === undefined
              ? missingValue
              : formatter.formatDuration(minutes),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  date: { flexGrow: 1 },
});
