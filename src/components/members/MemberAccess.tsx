import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, SectionHeader } from '@/components/common';
import {
  useInviteMember,
  useSignOutMember,
  useUpdateMember,
} from '@/hooks/resources/useMembers';
import type { Member } from '@/services/api/schema';
import { DeactivationSheet, type MemberSheetProps } from './DeactivationSheet';

/** An admin's controls over whether a member can sign in. */
export function MemberAccess({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const invitation = useInviteMember(member);
  const [openSheet, setOpenSheet] = useState<
    'signOut' | 'deactivation' | 'reactivation'
  >();
  const sheetProps = { member, onClose: () => setOpenSheet(undefined) };

  return (
    <>
      <SectionHeader title={t('members.access.title')} />
      {member.active ? (
        <Card>
          <Button
            variant="secondary"
            icon="send"
            label={t('members.access.invite')}
            isLoading={invitation.isPending}
            onPress={() => invitation.mutate()}
          />
          <Button
            variant="secondary"
            icon="smartphone"
            label={t('members.signOut.action')}
            onPress={() => setOpenSheet('signOut')}
          />
          <Button
            variant="dangerLink"
            icon="user-x"
            label={t('members.deactivation.action')}
            onPress={() => setOpenSheet('deactivation')}
          />
        </Card>
      ) : (
        <Button
          icon="user-check"
          label={t('members.reactivation.action')}
          onPress={() => setOpenSheet('reactivation')}
        />
      )}
      {openSheet === 'signOut' && <SignOutSheet {...sheetProps} />}
      {openSheet === 'deactivation' && <DeactivationSheet {...sheetProps} />}
      {openSheet === 'reactivation' && <ReactivationSheet {...sheetProps} />}
    </>
  );
}

function SignOutSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useSignOutMember(member);
  return (
    <ConfirmSheet
      isDestructive
      title={t('members.signOut.title', { name: member.displayName })}
      message={t('members.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function ReactivationSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdateMember(member.id, 'reactivated');
  return (
    <ConfirmSheet
      title={t('members.reactivation.title', { name: member.displayName })}
      message={t('members.reactivation.message')}
      confirmLabel={t('members.reactivation.action')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ active: true }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}
