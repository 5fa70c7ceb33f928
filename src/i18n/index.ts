import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '@/services/api/schema';
import * as english from './en';
import * as spanish from './es';

type Catalog = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog; errors: Record<string, string> };
  }
}

/** Each feature lists the API error codes it causes under `errors`; together they form the `errors` namespace. */
function buildNamespaces(catalog: Catalog): {
  translation: Catalog;
  errors: Record<string, string>;
} {
  const errorEntries = Object.values(catalog).flatMap((feature) =>
    Object.entries<string>(feature.errors),
  );
  return {
    translation: { ...catalog },
    errors: Object.fromEntries(errorEntries),
  };
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: buildNamespaces(english), es: buildNamespaces(spanish) },
    interpolation: { escapeValue: false }, // React Native renders text, never markup.
  });
  return i18n;
}
