import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, ProgressBar, Screen } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';

interface StepScreenProps {
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const { stepNumber, stepCount, goBack } = useOnboardingStep();
  const progressLabel = t('onboarding.progress', { stepNumber, stepCount });
  return (
    <Screen
      title={t('common.appName')}
      onBack={stepNumber > 1 ? goBack : undefined}
      actions={
        <AppText aria-hidden variant="small" color="muted" style={styles.label}>
          {progressLabel}
        </AppText>
      }
      footer={footer}
    >
      <ProgressBar label={progressLabel} fraction={stepNumber / stepCount} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '45%', paddingRight: spacing.medium },
});
