import { createInstance, type i18n as I18n } from 'i18next';
import { loadCatalog } from '../../locales';
import type { Observable } from '../../types/observable';
import type { Language, Settings } from '../../types/settings';

/** Creates an i18next instance that follows the `language` and `voiceLang` settings. */
export async function createTranslations(
  settings: Observable<Settings>
): Promise<I18n> {
  const i18n = createInstance();
  // React Native renders text, not HTML, so values need no escaping.
  await i18n.init({
    resources: {},
    lng: 'en',
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });

  async function applyLanguages(): Promise<void> {
    const { language, voiceLang } = settings.getState();
    for (const code of ['en', language, voiceLang] satisfies Language[]) {
      if (!i18n.hasResourceBundle(code, 'translation')) {
        i18n.addResourceBundle(code, 'translation', loadCatalog(code));
      }
    }
    if (i18n.language !== language) {
      await i18n.changeLanguage(language);
    }
  }

  settings.subscribe(applyLanguages);
  await applyLanguages();
  return i18n;
}
