import { createInstance, type i18n } from 'i18next';
import { CATALOGS } from './catalogs';
import type { Locale } from './locale';

/** Returns an instance that is ready at once, since the catalogs are bundled. */
export function createI18n({ language, tag }: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: tag,
    resources: { [tag]: { translation: CATALOGS[language] } },
    fallbackLng: false,
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
