import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  Column,
  Divider,
  IconTile,
  ListGroup,
  ListRow,
  MetaRow,
  Notice,
  Row,
} from '@/components/common';
import { useContactLinks } from '@/hooks/device/useContactLinks';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { Member } from '@/services/api/schema';

/** A member's identity, and those of their contact details that the server sent. */
export function MemberProfile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const { callPhone, composeEmail } = useContactLinks();
  const { email, phone, employeeNumber, hireDate } = member;

  return (
    <>
      {!member.active && (
        <Notice
          tone="gray"
          icon="user-x"
          text={t('members.detail.inactiveNotice')}
        />
      )}
      <Card>
        <Row gap={16}>
          <Avatar name={member.displayName} size={64} />
          <Column gap={2} isFlexible>
            <AppText role="heading" variant="heading">
              {member.displayName}
            </AppText>
            <AppText color="secondaryText">
              {t(`common.roles.${member.role}`)}
            </AppText>
          </Column>
        </Row>
        <Divider />
        <MetaRow
          icon="award"
          text={
            member.positionIds.map(getRecordName).join(', ') ||
            t('members.detail.noPosition')
          }
        />
        <MetaRow
          icon="map-pin"
          text={
            member.unitIds.map(getRecordName).join(', ') ||
            t('members.detail.noUnit')
          }
        />
        {!!employeeNumber && (
          <MetaRow
            icon="hash"
            text={t('members.detail.employeeNumber', { employeeNumber })}
          />
        )}
        {!!hireDate && (
          <MetaRow
            icon="calendar"
            text={t('members.detail.hired', {
              date: formatter.formatDate(hireDate, 'withYear'),
            })}
          />
        )}
      </Card>
      <ListGroup>
        {!!phone && (
          <ListRow
            leading={<IconTile icon="phone" tone="green" />}
            title={t('members.form.phone')}
            subtitle={phone}
            onPress={() => callPhone(phone)}
          />
        )}
        {!!email && (
          <ListRow
            leading={<IconTile icon="mail" />}
            title={t('members.form.email')}
            subtitle={email}
            onPress={() => composeEmail(email)}
          />
        )}
      </ListGroup>
    </>
  );
}
