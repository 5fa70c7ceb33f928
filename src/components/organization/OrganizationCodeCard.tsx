import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '@/components/common';
import { type Theme, useStyles } from '@/theme';

export function OrganizationCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <AppText
        variant="caption"
        weight="semibold"
        color="onSolid"
        style={styles.label}
      >
        {t('account.signIn.organizationCode')}
      </AppText>
      <AppText selectable variant="figure" color="onSolid">
        {code}
      </AppText>
      <AppText variant="small" color="onSolid">
        {t('organization.settings.codeHint')}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: 6,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    label: { letterSpacing: 0.6, textTransform: 'uppercase' },
  });
