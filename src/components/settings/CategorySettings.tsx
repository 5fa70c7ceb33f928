import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListGroup, Notice } from '@/components/common';
import { notificationCategories } from '@/components/notifications/categories';
import { CategorySwitch } from '@/components/notifications/CategorySwitch';
import { useOrganization } from '@/contexts/MemberContext';
import { useUpdatePreferences } from '@/hooks/resources/usePreferences';
import type { NotificationCategory, Preferences } from '@/services/api/schema';

/** A switch for each category that the organization allows. */
export function CategorySettings({
  preferences,
}: {
  preferences: Preferences;
}): ReactNode {
  const { t } = useTranslation();
  const { allowedNotifyCategories } = useOrganization();
  const categories = notificationCategories.filter((category) =>
    allowedNotifyCategories.includes(category),
  );

  if (categories.length === 0)
    return (
      <Notice
        tone="gray"
        icon="bell-off"
        text={t('settings.allCategoriesOff')}
      />
    );
  return (
    <>
      <ListGroup>
        {categories.map((category) => (
          <PreferenceSwitch
            key={category}
            category={category}
            isEnabled={preferences.categories[category] === true}
          />
        ))}
      </ListGroup>
      {categories.length < notificationCategories.length && (
        <AppText variant="small" color="secondaryText">
          {t('settings.someCategoriesOff')}
        </AppText>
      )}
    </>
  );
}

/** Moves at once, and moves back if the save fails. */
function PreferenceSwitch({
  category,
  isEnabled,
}: {
  category: NotificationCategory;
  isEnabled: boolean;
}): ReactNode {
  const update = useUpdatePreferences();
  const pendingValue = update.isPending
    ? update.variables.categories?.[category]
    : undefined;
  return (
    <CategorySwitch
      category={category}
      value={pendingValue ?? isEnabled}
      onChange={(value) => update.mutate({ categories: { [category]: value } })}
    />
  );
}
