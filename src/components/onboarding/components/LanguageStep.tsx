import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { useSettingsUpdate } from '../../../hooks/useSettingsUpdate';
import { Button, ErrorText, LanguageOptions } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

export function LanguageStep() {
  const { t } = useTranslation();
  const { completeStep } = useOnboardingStep();
  const settings = useSettings();
  const update = useSettingsUpdate();
  return (
    <StepScreen
      footer={
        <>
          <ErrorText message={update.errorMessage} />
          <Button label={t('common.continue')} onPress={completeStep} />
        </>
      }
    >
      <StepIntro
        icon={Languages}
        title={t('onboarding.language.title')}
        message={t('onboarding.language.message')}
      />
      <LanguageOptions
        label={t('settings.language')}
        selected={settings.language}
        onSelect={(language) =>
          update.runAction({ language, voiceLang: language })
        }
      />
    </StepScreen>
  );
}
