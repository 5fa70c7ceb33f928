import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconTile, Touchable } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { minTargetSize } from '@/theme';

export function CallLink({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useShowToast();

  function startCall(): void {
    links
      .openUrl(`tel:${encodeURIComponent(phone)}`)
      .catch(() => showToast('failure', t('vacancy.callFailed', { phone })));
  }

  return (
    <Touchable
      aria-label={`${t('vacancy.call', { name })}, ${phone}`}
      onPress={startCall}
      style={styles.link}
    >
      <IconTile icon="phone" tone="green" />
      <AppText isTabular variant="label" color="green">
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
