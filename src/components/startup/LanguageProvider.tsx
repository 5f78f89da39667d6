import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { fontFamilies } from '../../theme';
import { LANGUAGES } from '../../types/settings';
import { FontFamilyContext } from '../ui';

interface LanguageProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function LanguageProvider({ i18n, children }: LanguageProviderProps) {
  // Subscribes this component to language changes.
  useTranslation(undefined, { i18n });
  const language = LANGUAGES.find((code) => code === i18n.language) ?? 'en';
  return (
    <I18nextProvider i18n={i18n}>
      <FontFamilyContext value={fontFamilies[language]}>
        {children}
      </FontFamilyContext>
    </I18nextProvider>
  );
}
