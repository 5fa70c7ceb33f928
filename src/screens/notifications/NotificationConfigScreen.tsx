import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FormScreen, ListGroup, Notice } from '@/components/common';
import { notificationCategories } from '@/components/notifications/categories';
import { CategorySwitch } from '@/components/notifications/CategorySwitch';
import { useOrganization } from '@/contexts/MemberContext';
import { useUpdateOrganization } from '@/hooks/resources/useOrganizationSettings';
import { spacing } from '@/theme';

export function NotificationConfigScreen(): ReactNode {
  const { t } = useTranslation();
  const { allowedNotifyCategories } = useOrganization();
  const mutation = useUpdateOrganization();
  const { control, handleSubmit, formState } = useForm<Record<string, boolean>>(
    {
      defaultValues: Object.fromEntries(
        notificationCategories.map((category) => [
          category,
          allowedNotifyCategories.includes(category),
        ]),
      ),
    },
  );

  return (
    <FormScreen
      title={t('notifications.config.title')}
      submitLabel={t('common.save')}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        mutation.mutate({
          allowedNotifyCategories: notificationCategories.filter(
            (category) => values[category],
          ),
        }),
      )}
    >
      <AppText variant="small" color="secondaryText">
        {t('notifications.config.explanation')}
      </AppText>
      <ListGroup>
        {notificationCategories.map((category) => (
          <Controller
            key={category}
            control={control}
            name={category}
            render={({ field }) => (
              <>
                <CategorySwitch
                  category={category}
                  value={field.value}
                  onChange={field.onChange}
                />
                {category === 'reminder' && !field.value && (
                  <View style={styles.warning}>
                    <Notice
                      tone="amber"
                      text={t('notifications.config.remindersOff')}
                    />
                  </View>
                )}
              </>
            )}
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: spacing.cardGap },
});
