import type { Language } from '../types/settings';
import en from './en.json';

export type Catalog = typeof en;

/** Each language's name in its own script, so that the picker is readable in any language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  gu: 'ગુજરાતી',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  kn: 'ಕನ್ನಡ',
  bn: 'বাংলা',
};

export function loadCatalog(language: Language): Partial<Catalog> {
  return language === 'en' ? en : {};
}
