import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Column,
  IconTile,
  ListRow,
  MetaRow,
  Row,
  SectionHeader,
} from '@/components/common';
import type { ImportAction, ImportRow } from '@/services/api/schema';
import { ExpandableGroup } from './ExpandableGroup';
import { MemberSample } from './MemberSample';
import { ShiftSample } from './ShiftSample';

/** Updates come first, because they overwrite stored values. */
const actionOrder: ImportAction[] = ['update', 'add', 'skip'];
const actionTones = { add: 'green', update: 'blue', skip: 'gray' } as const;

export function SampleRowList({ rows }: { rows: ImportRow[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.samples.title')} />
      <ExpandableGroup initialCount={2}>
        {actionOrder
          .flatMap((action) => rows.filter((row) => row.action === action))
          .map((row) => (
            <SampleRow key={row.rowNumber} row={row} />
          ))}
      </ExpandableGroup>
    </>
  );
}

function SampleRow({
  row: { rowNumber, action, changedFields, member, shift },
}: {
  row: ImportRow;
}): ReactNode {
  const { t } = useTranslation();
  const name = member?.displayName ?? shift?.assigneeName;
  return (
    <Column gap={6} style={styles.row}>
      <ListRow
        isCompact
        leading={
          name ? (
            <Avatar name={name} size={44} />
          ) : (
            <IconTile icon="plus-square" tone="violet" />
          )
        }
        title={name ?? t('imports.samples.openShift')}
        subtitle={
          <Row isWrapping gap={8}>
            <Badge
              tone={actionTones[action]}
              label={t(`imports.samples.${action}`)}
            />
            <AppText variant="small" color="secondaryText">
              {t('imports.row', { rowNumber })}
            </AppText>
          </Row>
        }
      />
      {changedFields.length > 0 && (
        <MetaRow
          icon="edit-2"
          color="link"
          text={t('imports.samples.changes', {
            fields: changedFields
              .map((field) => t(`imports.fields.${field}`))
              .join(', '),
          })}
        />
      )}
      {action === 'update' && changedFields.length === 0 && (
        <MetaRow
          icon="send"
          color="link"
          text={t('imports.samples.publishesDraft')}
        />
      )}
      {member && <MemberSample member={member} />}
      {shift && <ShiftSample shift={shift} />}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
