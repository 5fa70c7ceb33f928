import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common';

/** The optional reason that the audit log stores with a change. */
export function ReasonField(field: {
  value: string;
  onChange: (reason: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isOptional
      label={t('common.fields.reason')}
      placeholder={t('audit.reasonHint')}
      maxLength={500}
      {...field}
    />
  );
}
