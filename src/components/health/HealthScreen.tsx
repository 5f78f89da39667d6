import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealth, useHealthMonitor } from '../../hooks/useHealth';
import type { RootScreenProps } from '../../types/navigation';
import { ErrorState, Screen } from '../ui';
import { BatterySteps } from './components/BatterySteps';
import { LastHeardPayment } from './components/LastHeardPayment';
import { PassedChecks } from './components/PassedChecks';
import { ProblemCard } from './components/ProblemCard';
import { RestrictedSettingsHelp } from './components/RestrictedSettingsHelp';
import { StatusCard } from './components/StatusCard';
import { TestAnnouncementButton } from './components/TestAnnouncementButton';

export function HealthScreen({ navigation }: RootScreenProps<'Health'>) {
  const { t } = useTranslation();
  const monitor = useHealthMonitor();
  const { health, hasFailed } = useHealth();

  useEffect(() => {
    void monitor.refreshHealth();
  }, [monitor]);

  return (
    <Screen
      title={t('health.title')}
      onBack={navigation.goBack}
      footer={<TestAnnouncementButton />}
    >
      {hasFailed ? (
        <ErrorState
          title={t('health.checkFailedTitle')}
          hint={t('health.checkFailedHint')}
          onRetry={monitor.refreshHealth}
        />
      ) : (
        <StatusCard status={health?.status ?? 'starting'} />
      )}
      {health && (
        <>
          {health.problems.map((problem) => (
            <Fragment key={problem}>
              <ProblemCard problem={problem} />
              {problem === 'accessOff' && <RestrictedSettingsHelp />}
            </Fragment>
          ))}
          <LastHeardPayment />
          <BatterySteps manufacturer={health.listener.manufacturer} />
          <PassedChecks checks={health.passedChecks} />
        </>
      )}
    </Screen>
  );
}
