import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { ArchiveRuleSheet } from '@/components/payroll/ArchiveRuleSheet';
import { PayRuleCard } from '@/components/payroll/PayRuleCard';
import { usePayRuleMembers, usePayRules } from '@/hooks/resources/usePayRules';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { PayRuleMember } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

export function PayRuleScreen({
  navigation,
  route: { params },
}: ScreenProps<'PayRule'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rules = usePayRules();
  const members = usePayRuleMembers(params.ruleId);
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);
  const openArchiveSheet = (): void => setIsArchiveSheetOpen(true);
  const rule = rules.data?.find(({ id }) => id === params.ruleId);

  const describeDates = ({ startDate, endDate }: PayRuleMember): string =>
    joinDetails(
      startDate &&
        t('payroll.rules.from', {
          date: formatter.formatDate(startDate, 'withYear'),
        }),
      endDate &&
        t('payroll.rules.until', {
          date: formatter.formatDate(endDate, 'withYear'),
        }),
    );

  const actions = rule && !rule.archived && (
    <>
      <IconButton
        icon="edit-2"
        label={t('payroll.rules.edit')}
        onPress={() => navigation.navigate('PayRuleForm', { rule })}
      />
      {!rule.isDefault && (
        <IconButton
          icon="archive"
          label={t('payroll.rules.archive')}
          onPress={openArchiveSheet}
        />
      )}
    </>
  );
  const footer =
    rule &&
    (rule.archived ? (
      <Button
        variant="secondary"
        label={t('payroll.rules.restore')}
        onPress={openArchiveSheet}
      />
    ) : (
      <Button
        icon="user-plus"
        label={t('payroll.assignment.title')}
        onPress={() => navigation.navigate('PayRuleAssignment', { rule })}
      />
    ));

  return (
    <Screen title={t('payroll.rules.one')} actions={actions} footer={footer}>
      <QueryList
        query={rule ? members : rules}
        items={members.data}
        getKey={({ id }) => id}
        gap={8}
        header={
          rule && (
            <>
              <PayRuleCard rule={rule} />
              <SectionHeader title={t('payroll.rules.members')} />
            </>
          )
        }
        renderItem={(member) => (
          <ListGroup>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={describeDates(member)}
            />
          </ListGroup>
        )}
        empty={{
          icon: 'users',
          title: t('payroll.rules.noMembers'),
          message: t('payroll.rules.noMembersHint'),
        }}
      />
      {rule && isArchiveSheetOpen && (
        <ArchiveRuleSheet
          rule={rule}
          onClose={() => setIsArchiveSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
