import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormFallbackScreen,
  FormScreen,
  SwitchRow,
} from '@/components/common';
import { MemberFields } from '@/components/members/MemberFields';
import { toMemberValues } from '@/components/members/memberValues';
import {
  useCreateMember,
  useMember,
  useUpdateMember,
} from '@/hooks/resources/useMembers';
import type { ScreenProps } from '@/navigation/types';
import type { Member } from '@/services/api/schema';

export function MemberFormScreen({
  route,
}: ScreenProps<'MemberForm'>): ReactNode {
  const memberId = route.params?.memberId;
  return memberId ? <EditFormLoader memberId={memberId} /> : <CreateForm />;
}

function CreateForm(): ReactNode {
  const { t } = useTranslation();
  const mutation = useCreateMember();
  const [sendInvitation, setSendInvitation] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toMemberValues(),
  });

  return (
    <FormScreen
      title={t('members.form.createTitle')}
      submitLabel={t('members.add')}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        mutation.mutate({ ...values, sendInvitation }),
      )}
    >
      <MemberFields control={control} emailHint={t('members.form.emailHint')} />
      <Card>
        <SwitchRow
          isCompact
          title={t('members.form.sendInvitation')}
          subtitle={t('members.form.sendInvitationHint')}
          value={sendInvitation}
          onChange={setSendInvitation}
        />
      </Card>
    </FormScreen>
  );
}

function EditFormLoader({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMember(memberId);
  if (query.data) return <EditForm member={query.data} />;
  return (
    <FormFallbackScreen
      title={t('members.form.editTitle')}
      query={query}
      skeleton={{ blockHeights: [280, 280], rowCount: 0 }}
    />
  );
}

function EditForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdateMember(member.id, 'saved');
  // Untouched fields follow another admin's changes, so that saving does not undo them.
  const { control, handleSubmit, formState } = useForm({
    values: toMemberValues(member),
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <FormScreen
      title={t('members.form.editTitle')}
      submitLabel={t('common.save')}
      mutation={mutation}
      control={control}
      isDirty={Object.keys(formState.dirtyFields).length > 0}
      onSubmit={handleSubmit((values) => mutation.mutate(values))}
    >
      <MemberFields
        control={control}
        emailHint={t('members.form.emailChangeHint')}
      />
    </FormScreen>
  );
}
