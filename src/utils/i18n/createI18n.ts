import { createInstance, type i18n } from 'i18next';
import { englishStrings } from './englishStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

/** Returns an instance that is ready on return: the strings are bundled. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: englishStrings } },
    initAsync: false,
    // Native text is not HTML, so escaping would corrupt the ' and " of a length.
    interpolation: { escapeValue: false },
  });
  return instance;
}
