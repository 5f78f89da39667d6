import type { Language } from '../types/settings';
import bn from './bn.json';
import en from './en.json';
import gu from './gu.json';
import hi from './hi.json';
import kn from './kn.json';
import mr from './mr.json';
import ta from './ta.json';
import te from './te.json';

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

// Metro inlines each import at its use, so a catalog is evaluated only when its loader runs.
const CATALOG_LOADERS: Record<Language, () => Catalog> = {
  en: () => en,
  hi: () => hi,
  mr: () => mr,
  gu: () => gu,
  ta: () => ta,
  te: () => te,
  kn: () => kn,
  bn: () => bn,
};

export function loadCatalog(language: Language): Catalog {
  return CATALOG_LOADERS[language]();
}
