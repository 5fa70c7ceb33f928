import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, Dimensions } from 'react-native';
import { createI18n } from '@/i18n';
import type { Language } from '@/services/api/schema';
import type { AppearanceChoice } from '@/services/device/appearance';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export interface DisplayChoices {
  language: Language | 'system';
  appearance: AppearanceChoice;
}

interface DisplaySettings {
  /** What the user picked on this phone. */
  choices: DisplayChoices;
  updateChoices: (changes: Partial<DisplayChoices>) => void;
  language: Language;
  uses24HourClock: boolean;
  deviceTimeZone: string;
  fontScale: number;
}

const storageKey = 'displayChoices';
const defaultChoices: DisplayChoices = {
  language: 'system',
  appearance: 'system',
};

const DisplaySettingsContext = createContext<DisplaySettings | null>(null);

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function DisplaySettingsProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { storage, getLocale, text } = useServices();
  const [choices, setChoices] = useState<DisplayChoices | null>(null);
  const [locale, setLocale] = useState(getLocale);
  const fontScale = useSyncExternalStore(
    subscribeToDimensions,
    text.getFontScale,
  );

  useEffect(() => {
    storage
      .getItem(storageKey)
      .then((stored) =>
        setChoices({ ...defaultChoices, ...JSON.parse(stored ?? '{}') }),
      )
      .catch(() => setChoices(defaultChoices));
  }, [storage]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLocale(getLocale()),
    );
    return () => subscription.remove();
  }, [getLocale]);

  const language =
    !choices || choices.language === 'system'
      ? locale.language
      : choices.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const settings = useMemo(
    (): DisplaySettings | null =>
      choices && {
        choices,
        language,
        uses24HourClock: locale.uses24HourClock,
        deviceTimeZone: locale.timeZone,
        fontScale,
        updateChoices(changes) {
          const updatedChoices = { ...choices, ...changes };
          setChoices(updatedChoices);
          void storage.setItem(storageKey, JSON.stringify(updatedChoices));
        },
      },
    [
      choices,
      language,
      locale.uses24HourClock,
      locale.timeZone,
      fontScale,
      storage,
    ],
  );

  if (!settings) return null;
  return (
    <DisplaySettingsContext value={settings}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </DisplaySettingsContext>
  );
}

export function useDisplaySettings(): DisplaySettings {
  return useRequiredContext(DisplaySettingsContext, 'DisplaySettingsContext');
}
