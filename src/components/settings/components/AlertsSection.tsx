import AudioLines from 'lucide-react-native/icons/audio-lines';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { useSettingsUpdate } from '../../../hooks/useSettingsUpdate';
import { LANGUAGE_NAMES } from '../../../locales';
import { TestAnnouncementButton } from '../../health';
import { Card, ErrorText, ListRow, Section, SwitchRow } from '../../ui';
import { LanguageSheet } from './LanguageSheet';
import { MissingVoiceNotice } from './MissingVoiceNotice';

export function AlertsSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('settings.alertsSection')}>
      <Card>
        <SwitchRow
          icon={Volume2}
          title={t('settings.sound')}
          description={t('settings.soundHint')}
          isOn={settings.soundOn}
          onChange={(soundOn) => update.runAction({ soundOn })}
        />
        <SwitchRow
          icon={Megaphone}
          title={t('settings.voice')}
          description={t('settings.voiceHint')}
          isOn={settings.voiceOn}
          onChange={(voiceOn) => update.runAction({ voiceOn })}
        />
        <ErrorText message={update.errorMessage} />
        <ListRow
          icon={AudioLines}
          title={t('settings.voiceLang')}
          description={LANGUAGE_NAMES[settings.voiceLang]}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen ? (
        <LanguageSheet
          setting="voiceLang"
          onClose={() => setIsSheetOpen(false)}
        >
          <MissingVoiceNotice />
          <TestAnnouncementButton />
        </LanguageSheet>
      ) : (
        <MissingVoiceNotice />
      )}
    </Section>
  );
}
