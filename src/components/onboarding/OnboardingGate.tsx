import { useState, type ReactNode } from 'react';
import { useHealth } from '../../hooks/useHealth';
import { useSettings } from '../../hooks/useSettings';
import { AccessRevokedModal } from './AccessRevokedModal';
import { OnboardingNavigator } from './OnboardingNavigator';

interface OnboardingGateProps {
  children: ReactNode;
}

/** Shows onboarding on the first run, and its access step whenever access is off. */
export function OnboardingGate({ children }: OnboardingGateProps) {
  const { isOnboarded } = useSettings();
  const hasAccess = useHealth().health?.listener.hasAccess;
  const [isAccessSkipped, setIsAccessSkipped] = useState(false);
  const skipAccess = () => setIsAccessSkipped(true);

  // A skip lasts until access is granted, so that a later revocation asks again.
  if (hasAccess && isAccessSkipped) {
    setIsAccessSkipped(false);
  }
  if (!isOnboarded) {
    return <OnboardingNavigator onSkipAccess={skipAccess} />;
  }
  return (
    <>
      {children}
      {hasAccess === false && !isAccessSkipped && (
        <AccessRevokedModal onSkip={skipAccess} />
      )}
    </>
  );
}
