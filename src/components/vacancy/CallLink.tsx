import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconTile, Touchable } from '@/components/common';
import { useContactLinks } from '@/hooks/device/useContactLinks';
import { minTargetSize } from '@/theme';

export function CallLink({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { callPhone } = useContactLinks();
  return (
    <Touchable
      aria-label={`${t('vacancy.call', { name })}, ${phone}`}
      onPress={() => callPhone(phone)}
      style={styles.link}
    >
      <IconTile icon="phone" tone="green" />
      <AppText variant="label" color="green">
        {phone}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 12,
    minHeight: minTargetSize,
  },
});
