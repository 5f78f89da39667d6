import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useHealth } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import type { HealthProblem } from '../../../types/health';
import { ProblemCard, TestAnnouncementButton } from '../../health';
import { ActionButton } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

// Continue and the next step request these two permissions.
const DEFERRED_PROBLEMS: HealthProblem[] = ['notificationsOff', 'smsOff'];

export function AccessGrantedStep() {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const { completeStep } = useOnboardingStep();
  const problems = useHealth().health?.problems.filter(
    (problem) => !DEFERRED_PROBLEMS.includes(problem)
  );
  const completion = useAction(async () => {
    await permissions.requestPermission('notifications');
    await completeStep();
  });
  return (
    <StepScreen
      footer={<ActionButton label={t('common.continue')} action={completion} />}
    >
      <StepIntro
        icon={CircleCheck}
        iconColor="moneyIn"
        title={t('health.passed.access')}
        message={t('onboarding.access.granted')}
      />
      <TestAnnouncementButton />
      {problems?.map((problem) => (
        <ProblemCard key={problem} problem={problem} />
      ))}
    </StepScreen>
  );
}
