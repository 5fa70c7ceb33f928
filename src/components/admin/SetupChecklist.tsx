import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { ScheduleStatus } from '@/services/api/schema';

const stepCount = 3;

/** A new organization's remaining steps, until its first shift is published. */
export function SetupChecklist({
  status,
}: {
  status: ScheduleStatus;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code } = useOrganization();
  const hasMembers = status.activeMemberCount > 1;
  const doneCount = hasMembers ? 2 : 1;
  const doneTile = <IconTile icon="check" tone="green" />;

  return (
    <Card>
      <Row isWrapping justify="space-between">
        <AppText role="heading" variant="section">
          {t('admin.checklist.title')}
        </AppText>
        <Badge
          tone="blue"
          label={t('admin.checklist.progress', { doneCount, stepCount })}
        />
      </Row>
      <ProgressBar
        segments={[{ fraction: doneCount / stepCount, tone: 'blue' }]}
      />
      <ListRow
        isCompact
        leading={doneTile}
        title={t('admin.checklist.organization')}
        subtitle={t('admin.checklist.code', { code })}
      />
      <ListRow
        isCompact
        leading={hasMembers ? doneTile : <IconTile icon="users" />}
        title={t('admin.checklist.members')}
        subtitle={
          hasMembers
            ? t('admin.checklist.enrolled', {
                memberCount: status.activeMemberCount,
              })
            : t('admin.checklist.membersHint')
        }
      />
      {!hasMembers && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('admin.checklist.addMember')}
            onPress={() => navigation.navigate('MemberForm')}
          />
          <Button
            label={t('admin.checklist.importMembers')}
            onPress={() => navigation.navigate('Import', { kind: 'members' })}
          />
        </ButtonRow>
      )}
      <ListRow
        isCompact
        leading={
          <IconTile icon="calendar" tone={hasMembers ? 'blue' : 'gray'} />
        }
        title={t('admin.checklist.schedule')}
        subtitle={t('admin.checklist.scheduleHint')}
      />
      {hasMembers && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('admin.checklist.importShifts')}
            onPress={() => navigation.navigate('Import', { kind: 'shifts' })}
          />
          <Button
            label={t('admin.checklist.pickRotation')}
            onPress={() => navigation.navigate('Rotations')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
