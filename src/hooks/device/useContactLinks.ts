import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';

interface ContactLinks {
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
}

/** Opens the dialer or the mail app, with a toast when the device has none. */
export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useShowToast();

  function openLink(scheme: 'tel' | 'mailto', address: string): void {
    links
      .openUrl(`${scheme}:${encodeURIComponent(address).replace('%40', '@')}`)
      .catch(() =>
        showToast('failure', t(`members.linkFailed.${scheme}`, { address })),
      );
  }

  return {
    callPhone: (phone) => openLink('tel', phone),
    composeEmail: (email) => openLink('mailto', email),
  };
}
