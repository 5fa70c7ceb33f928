import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toStoredPair } from '@/components/clock/correctionSubject';
import { Button, Card, Sheet } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Correction, MemberRef } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';
import { DayCard } from './DayCard';
import { getExceptionTone } from './exceptionBadges';
import { PunchDetails } from './PunchDetails';
import {
  isStoredPunch,
  listPunches,
  type PunchPair,
  type ShownDay,
} from './timecardDays';

interface DayListProps {
  days: ShownDay[];
  corrections: Correction[];
  /** Set when an approver views another member's timecard. */
  otherMember: MemberRef | undefined;
}

/** A card for each day. A tap opens the day's punches, where each pair can be corrected. */
export function DayList({
  days,
  corrections,
  otherMember,
}: DayListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const openDay = days.find((day) => day.date === openDate);

  function renderCorrectionButton(pair: PunchPair | undefined): ReactNode {
    const { in: inPunch, out: outPunch } = pair ?? {};
    if (!isStoredPunch(inPunch) || (outPunch && !isStoredPunch(outPunch)))
      return null;
    return (
      <Button
        variant="secondary"
        label={t(
          otherMember
            ? 'clock.correction.makeTitle'
            : 'clock.correction.requestTitle',
        )}
        onPress={() => {
          setOpenDate(null);
          navigation.navigate('CorrectionForm', {
            otherMember,
            pair: toStoredPair(inPunch, outPunch),
          });
        }}
      />
    );
  }

  return (
    <>
      {days.map((day) => {
        const hasPendingCorrection = corrections.some(
          ({ date, status }) => date === day.date && status === 'pending',
        );
        const needsCorrection =
          getExceptionTone(day) === 'red' && !hasPendingCorrection;
        return (
          <DayCard
            key={day.date}
            day={day}
            hasPendingCorrection={hasPendingCorrection}
            onPress={() => setOpenDate(day.date)}
            action={needsCorrection && renderCorrectionButton(day.pairs.at(-1))}
          />
        );
      })}
      {openDay && (
        <Sheet
          title={capitalize(formatter.formatDate(openDay.date, 'long'))}
          onClose={() => setOpenDate(null)}
        >
          {openDay.pairs.map((pair, index) => (
            <Card key={index}>
              {listPunches([pair]).map((punch) => (
                <PunchDetails key={punch.clientId} punch={punch} />
              ))}
              {renderCorrectionButton(pair)}
            </Card>
          ))}
          {openDay.replacedPunches.length > 0 && (
            <Card>
              {openDay.replacedPunches.map((punch) => (
                <PunchDetails key={punch.id} punch={punch} isReplaced />
              ))}
            </Card>
          )}
        </Sheet>
      )}
    </>
  );
}
