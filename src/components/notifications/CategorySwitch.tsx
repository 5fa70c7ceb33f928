import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, SwitchRow } from '@/components/common';
import type { NotificationCategory } from '@/services/api/schema';
import { categoryTiles } from './categories';

interface CategorySwitchProps {
  category: NotificationCategory;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CategorySwitch({
  category,
  value,
  onChange,
}: CategorySwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      leading={<IconTile {...categoryTiles[category]} />}
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.description`)}
      value={value}
      onChange={onChange}
    />
  );
}
