import type { Language } from '../types/settings';
import en from './en.json';
import { bn } from './lazy/bn';
import { gu } from './lazy/gu';
import { hi } from './lazy/hi';
import { kn } from './lazy/kn';
import { mr } from './lazy/mr';
import { ta } from './lazy/ta';
import { te } from './lazy/te';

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

// Metro defers a named import until its first use, but evaluates a default import at once.
// The modules in `lazy/` name each catalog, so a cold start evaluates only those in use.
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
