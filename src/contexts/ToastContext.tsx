import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Toast {
  kind: 'success' | 'failure';
  message: string;
}

type ShowToast = (kind: Toast['kind'], message: string) => void;

const toastDurationMs = 4000;

const ShowToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { haptics } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>(
    (kind, message) => {
      setToast({ kind, message });
      AccessibilityInfo.announceForAccessibility(message);
      if (kind === 'success') haptics.signalSuccess();
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
