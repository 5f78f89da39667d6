import type { Language } from '../types/settings';
import account from './en/account.json';
import common from './en/common.json';
import ledger from './en/ledger.json';
import listening from './en/listening.json';
import reports from './en/reports.json';
import review from './en/review.json';
import scan from './en/scan.json';
import settings from './en/settings.json';
import transactions from './en/transactions.json';

const en = {
  ...common,
  ...transactions,
  ...ledger,
  ...reports,
  ...listening,
  ...review,
  ...scan,
  ...settings,
  ...account,
};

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
