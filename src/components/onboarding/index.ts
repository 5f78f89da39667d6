export { OnboardingGate } from './OnboardingGate';
