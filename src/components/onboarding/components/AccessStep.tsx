import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useHealth } from '../../../hooks/useHealth';
import { ErrorText } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { AccessActions } from './AccessActions';
import { AccessExplanation } from './AccessExplanation';
import { AccessGrantedStep } from './AccessGrantedStep';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

interface AccessStepProps {
  onSkip(): void;
}

export function AccessStep({ onSkip }: AccessStepProps) {
  const { t } = useTranslation();
  const { health } = useHealth();
  const { completeStep } = useOnboardingStep();
  const skip = useAction(() => {
    onSkip();
    return completeStep();
  });
  if (health?.listener.hasAccess) {
    return <AccessGrantedStep />;
  }
  return (
    <StepScreen
      footer={
        <>
          <ErrorText message={skip.errorMessage} />
          <AccessActions
            skipLabel={t('onboarding.access.notNow')}
            onSkip={skip.runAction}
          />
        </>
      }
    >
      <StepIntro
        icon={BellRing}
        title={t('onboarding.access.title')}
        message={t('onboarding.access.instruction')}
      />
      <AccessExplanation />
    </StepScreen>
  );
}
