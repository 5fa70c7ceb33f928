import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  PeriodStepper,
  QueryFallback,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { ExportPreview } from '@/components/payroll/ExportPreview';
import { OutdatedPeriodNotices } from '@/components/payroll/OutdatedPeriodNotices';
import { StoredExportCard } from '@/components/payroll/StoredExportCard';
import { usePayCodes } from '@/hooks/resources/usePayCodes';
import {
  usePayrollExportPreview,
  usePayrollExports,
} from '@/hooks/resources/usePayrollExports';
import { usePayPeriod } from '@/hooks/usePayPeriod';
import type { ScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

export function PayrollExportsScreen({
  navigation,
  route: { params },
}: ScreenProps<'PayrollExports'>): ReactNode {
  const { t } = useTranslation();
  const { period, stepperProps } = usePayPeriod(params?.period, -1);
  const preview = usePayrollExportPreview(period.startDate);
  const payrollExports = usePayrollExports();
  const { data: codes } = usePayCodes();

  const header = payrollExports.data && (
    <>
      <PeriodStepper {...stepperProps} />
      <OutdatedPeriodNotices periodStart={period.startDate} />
      {preview.data ? (
        <ExportPreview preview={preview.data} />
      ) : (
        <QueryFallback
          query={preview}
          skeleton={{ blockHeights: [180], rowCount: 0 }}
        />
      )}
      {codes && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="tag" />}
            title={t('payroll.codes.title')}
            subtitle={joinDetails(
              codes.regular,
              codes.overtime,
              codes.compTime,
            )}
            onPress={() => navigation.navigate('PayCodes', { codes })}
          />
        </ListGroup>
      )}
      <SectionHeader title={t('payroll.exports.past')} />
    </>
  );

  return (
    <Screen title={t('payroll.exports.title')}>
      <QueryList
        query={payrollExports}
        items={payrollExports.data}
        header={header}
        getKey={({ id }) => id}
        renderItem={(payrollExport) => (
          <StoredExportCard
            payrollExport={payrollExport}
            onPress={() =>
              navigation.navigate('PayrollExport', {
                exportId: payrollExport.id,
              })
            }
          />
        )}
        skeleton={{ blockHeights: [44, 180] }}
        empty={{
          icon: 'file-text',
          title: t('payroll.exports.emptyTitle'),
          message: t('payroll.exports.emptyMessage'),
        }}
      />
    </Screen>
  );
}
