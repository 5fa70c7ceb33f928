import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow } from '@/components/common';
import type { ImportKind } from '@/services/api/schema';

interface KindChoiceProps {
  hintKey: 'importHint' | 'exportHint';
  value: ImportKind;
  onChange: (kind: ImportKind) => void;
}

const choices = [
  { kind: 'members', icon: 'users', tone: 'blue' },
  { kind: 'shifts', icon: 'calendar', tone: 'violet' },
] as const;

export function KindChoice({
  hintKey,
  value,
  onChange,
}: KindChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {choices.map(({ kind, ...tile }) => (
        <ListRow
          key={kind}
          leading={<IconTile {...tile} />}
          title={t(`imports.${kind}.name`)}
          subtitle={t(`imports.${kind}.${hintKey}`)}
          selection={{ role: 'radio', isSelected: kind === value }}
          onPress={() => onChange(kind)}
        />
      ))}
    </ListGroup>
  );
}
