import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Notice,
  PeriodStepper,
  QueryList,
  Screen,
  SearchField,
  StatCards,
  useNoResultsState,
} from '@/components/common';
import { ApproveCleanButton } from '@/components/payroll/ApproveCleanButton';
import { OutdatedPeriodNotices } from '@/components/payroll/OutdatedPeriodNotices';
import { TeamTimecardCard } from '@/components/payroll/TeamTimecardCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useTeamTimecards } from '@/hooks/resources/useTeamTimecards';
import { usePayPeriod } from '@/hooks/usePayPeriod';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';

export function TeamTimecardsScreen({
  navigation,
  route: { params },
}: ScreenProps<'TeamTimecards'>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const {
    period: { startDate: period },
    isCurrentPeriod,
    stepperProps,
  } = usePayPeriod(params?.period, -1);
  const { field: searchField, term: search } = useSearch();
  const timecards = useTeamTimecards(period, search);
  const noResultsState = useNoResultsState();
  // The counts follow the search, and approving the clean timecards does not.
  const counts = timecards.data?.[0]?.counts;
  const cleanCount = search ? 0 : (counts?.clean ?? 0);

  const header = (
    <>
      <PeriodStepper {...stepperProps} />
      <SearchField label={t('common.search')} {...searchField} />
      {isAdmin && <OutdatedPeriodNotices periodStart={period} />}
      {isCurrentPeriod && <Notice text={t('payroll.team.inProgress')} />}
      {counts && !isCurrentPeriod && !search && (
        <StatCards
          stats={[
            {
              label: t('payroll.team.attention'),
              value: String(counts.attention),
              color: counts.attention > 0 ? 'amber' : 'text',
            },
            {
              label: t('payroll.team.clean'),
              value: String(counts.clean),
              color: 'link',
            },
            {
              label: t('payroll.team.approved'),
              value: String(counts.approved),
              color: 'green',
            },
          ]}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('payroll.team.title')}
      actions={
        isAdmin && (
          <IconButton
            icon="download"
            label={t('payroll.exports.title')}
            onPress={() => navigation.navigate('PayrollExports', { period })}
          />
        )
      }
      footer={
        cleanCount > 0 && (
          <ApproveCleanButton period={period} count={cleanCount} />
        )
      }
    >
      <QueryList
        query={timecards}
        items={timecards.data}
        header={header}
        getKey={({ member }) => member.id}
        renderItem={(timecard) => (
          <TeamTimecardCard
            key={timecard.member.id}
            timecard={timecard}
            period={period}
          />
        )}
        skeleton={{ blockHeights: [72] }}
        empty={
          search
            ? noResultsState
            : {
                icon: 'users',
                title: t('payroll.team.emptyTitle'),
                message: t('payroll.team.emptyMessage'),
              }
        }
      />
    </Screen>
  );
}
