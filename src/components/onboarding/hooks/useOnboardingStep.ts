import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useHealth } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';

const STEPS = ['Language', 'ShopName', 'Access', 'Sms'] as const;

export type OnboardingParamList = Record<(typeof STEPS)[number], undefined>;

interface OnboardingStep {
  stepNumber: number;
  stepCount: number;
  goBack(): void;
  /** Opens the next step, or ends onboarding after the last. */
  completeStep(): Promise<void>;
}

export function useOnboardingStep(): OnboardingStep {
  const { settings } = useServices();
  const navigation = useNavigation<NavigationProp<OnboardingParamList>>();
  const route = useRoute<RouteProp<OnboardingParamList>>();
  const isSmsAvailable = useHealth().health?.smsPermission !== 'unavailable';
  const steps = STEPS.filter((step) => step !== 'Sms' || isSmsAvailable);
  const stepIndex = steps.indexOf(route.name);
  const nextStep = steps[stepIndex + 1];
  return {
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    goBack: navigation.goBack,
    async completeStep() {
      if (nextStep) {
        navigation.navigate(nextStep);
      } else {
        await settings.updateSettings({ isOnboarded: true });
      }
    },
  };
}
