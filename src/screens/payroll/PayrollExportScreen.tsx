import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  ListGroup,
  ListRow,
  Notice,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { ShareExportButtons } from '@/components/payroll/ShareExportButtons';
import { StoredExportCard } from '@/components/payroll/StoredExportCard';
import { usePayrollExport } from '@/hooks/resources/usePayrollExports';
import type { ScreenProps } from '@/navigation/types';

export function PayrollExportScreen({
  navigation,
  route: { params },
}: ScreenProps<'PayrollExport'>): ReactNode {
  const { t } = useTranslation();
  const query = usePayrollExport(params.exportId);
  const payrollExport = query.data;

  const header = payrollExport && (
    <>
      <StoredExportCard payrollExport={payrollExport} />
      <Notice
        text={t(
          payrollExport.summary.revision > 1
            ? 'payroll.exports.revisionHint'
            : 'payroll.exports.formatHint',
        )}
      />
      {payrollExport.summary.omittedCount > 0 && (
        <>
          <SectionHeader title={t('payroll.exports.omitted')} />
          <AppText variant="small" color="secondaryText">
            {t('payroll.exports.omittedHint')}
          </AppText>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('payroll.exports.title')}
      footer={
        payrollExport && <ShareExportButtons payrollExport={payrollExport} />
      }
    >
      <QueryList
        query={query}
        items={payrollExport?.summary.omittedMembers}
        header={header}
        gap={8}
        getKey={({ id }) => id}
        renderItem={({ id, displayName }) => (
          <ListGroup>
            <ListRow
              leading={<Avatar name={displayName} />}
              title={displayName}
              onPress={() =>
                navigation.navigate('Timecard', {
                  memberId: id,
                  period: payrollExport?.summary.periodStart,
                })
              }
            />
          </ListGroup>
        )}
        skeleton={{ blockHeights: [160] }}
        empty={{
          icon: 'check-circle',
          tone: 'green',
          title: t('payroll.exports.completeTitle'),
          message: t('payroll.exports.completeMessage'),
        }}
      />
    </Screen>
  );
}
