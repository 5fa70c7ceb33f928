import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/common';
import { useSavePayRule } from '@/hooks/resources/usePayRules';
import type { PayRule } from '@/services/api/schema';

/** Archives a rule, or restores an archived one. */
export function ArchiveRuleSheet({
  rule,
  onClose,
}: {
  rule: PayRule;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const saving = useSavePayRule(rule.id);
  const action = rule.archived ? 'restore' : 'archive';
  return (
    <ConfirmSheet
      isDestructive={!rule.archived}
      title={t(`payroll.rules.${action}Title`, { name: rule.name })}
      message={t(`payroll.rules.${action}Message`)}
      confirmLabel={t(`payroll.rules.${action}`)}
      mutation={saving}
      onConfirm={() =>
        saving.mutate(
          { ...rule, archived: !rule.archived },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}
