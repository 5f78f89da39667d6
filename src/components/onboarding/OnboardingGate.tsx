import type { ReactNode } from 'react';
import { HealthProvider } from '../health';

export function OnboardingGate({ children }: { children: ReactNode }) {
  return <HealthProvider>{children}</HealthProvider>;
}
