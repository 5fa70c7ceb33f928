import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Row,
  SectionHeader,
} from '@/components/common';
import type { ImportReport } from '@/services/api/schema';

const maxBadgeCount = 40;
const nameKeys = [
  'newUnitNames',
  'newPositionNames',
  'newPtoTypeNames',
] as const;

export function NewNamesCard({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const keys = nameKeys.filter((key) => report[key].length > 0);
  if (keys.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('imports.names.title')} />
      <Card>
        {keys.map((key) => (
          <Column key={key} gap={6}>
            <AppText variant="label">{t(`imports.names.${key}`)}</AppText>
            <Row isWrapping gap={6}>
              {report[key].slice(0, maxBadgeCount).map((name) => (
                <Badge key={name} tone="blue" label={name} />
              ))}
              {report[key].length > maxBadgeCount && (
                <Badge
                  label={t('imports.names.more', {
                    amount: report[key].length - maxBadgeCount,
                  })}
                />
              )}
            </Row>
          </Column>
        ))}
      </Card>
    </>
  );
}
