import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../../locales';
import { LockSwitchRow } from '../../lock';
import { Card, ListRow, Section } from '../../ui';
import { LanguageSheet } from './LanguageSheet';

export function AppSection() {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('settings.appSection')}>
      <Card>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          description={LANGUAGE_NAMES[language]}
          onPress={() => setIsSheetOpen(true)}
        />
        <LockSwitchRow />
      </Card>
      {isSheetOpen && (
        <LanguageSheet
          setting="language"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
