import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/components/audit/ReasonField';
import {
  AppText,
  Button,
  ButtonRow,
  Column,
  ErrorNotice,
  type IconName,
  Inset,
  MetaRow,
  Notice,
  QueryFallback,
  Sheet,
} from '@/components/common';
import {
  useDeactivationPreview,
  useUpdateMember,
} from '@/hooks/resources/useMembers';
import type { DeactivationPreview, Member } from '@/services/api/schema';

export interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

const countedConsequences = [
  { field: 'futureShiftCount', icon: 'calendar' },
  { field: 'draftCount', icon: 'edit-3' },
  { field: 'bidCount', icon: 'plus-square' },
  { field: 'swapCount', icon: 'repeat' },
  { field: 'timeOffCount', icon: 'sun' },
  { field: 'approvedTimeOffCount', icon: 'alert-triangle' },
] as const satisfies { field: keyof DeactivationPreview; icon: IconName }[];

/** Lists what the server would change, and offers the deactivation only after that. */
export function DeactivationSheet({
  member,
  onClose,
}: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const query = useDeactivationPreview(member.id);
  const mutation = useUpdateMember(member.id, 'deactivated');
  const title = t('members.deactivation.title', { name: member.displayName });
  const preview = query.data;
  const canDeactivate = preview && !preview.isLastAdmin;

  const footer = canDeactivate && (
    <>
      <ErrorNotice error={mutation.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label={t('members.deactivation.action')}
          isLoading={mutation.isPending}
          onPress={() =>
            mutation.mutate(
              { active: false, reason: reason || undefined },
              { onSuccess: onClose },
            )
          }
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {preview ? (
        <Consequences preview={preview} />
      ) : (
        <QueryFallback query={query} skeleton={{ rowCount: 3 }} />
      )}
      {canDeactivate && <ReasonField value={reason} onChange={setReason} />}
    </Sheet>
  );
}

function Consequences({
  preview,
}: {
  preview: DeactivationPreview;
}): ReactNode {
  const { t } = useTranslation();
  if (preview.isLastAdmin)
    return <Notice tone="amber" text={t('members.errors.last_admin')} />;
  return (
    <>
      <Inset>
        <Column gap={10}>
          <MetaRow
            icon="lock"
            color="text"
            text={t('members.deactivation.access')}
          />
          {preview.hasShiftInProgress && (
            <MetaRow
              icon="clock"
              color="text"
              text={t('members.deactivation.shiftInProgress')}
            />
          )}
          {countedConsequences
            .filter(({ field }) => preview[field] > 0)
            .map(({ field, icon }) => (
              <MetaRow
                key={field}
                icon={icon}
                color="text"
                text={t(`members.deactivation.${field}`, {
                  count: preview[field],
                })}
              />
            ))}
        </Column>
      </Inset>
      <AppText variant="small" color="secondaryText">
        {t('members.deactivation.message')}
      </AppText>
    </>
  );
}
