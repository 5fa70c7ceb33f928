import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '@/components/common';
import type { WriteOptions } from '@/hooks/resources/useImports';
import type { ImportKind } from '@/services/api/schema';

interface WriteOptionsCardProps {
  kind: ImportKind;
  value: WriteOptions;
  onChange: (options: WriteOptions) => void;
}

export function WriteOptionsCard({
  kind,
  value,
  onChange,
}: WriteOptionsCardProps): ReactNode {
  const { t } = useTranslation();
  const optionName = kind === 'members' ? 'sendInvitations' : 'saveAsDrafts';
  return (
    <Card>
      <SwitchRow
        isCompact
        title={t(`imports.${optionName}.title`)}
        subtitle={t(
          `imports.${optionName}.${value[optionName] ? 'onHint' : 'offHint'}`,
        )}
        value={value[optionName]}
        onChange={(isOn) => onChange({ ...value, [optionName]: isOn })}
      />
    </Card>
  );
}
