import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useHealth } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import { TestAnnouncementButton } from '../../health';
import { Button, ErrorText } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { AccessActions } from './AccessActions';
import { AccessExplanation } from './AccessExplanation';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

interface AccessStepProps {
  onSkip(): void;
}

function AccessGrantedStep() {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const { completeStep } = useOnboardingStep();
  const { runAction, errorMessage } = useAction(async () => {
    // Needed for the notification that warns when listening has stopped.
    await permissions.requestPermission('notifications');
    await completeStep();
  });
  return (
    <StepScreen
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={t('common.continue')} onPress={runAction} />
        </>
      }
    >
      <StepIntro
        icon={CircleCheck}
        iconColor="moneyIn"
        title={t('health.passed.access')}
        message={t('onboarding.access.granted')}
      />
      <TestAnnouncementButton />
    </StepScreen>
  );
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
