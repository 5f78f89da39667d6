import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useHealth } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import type { HealthProblem } from '../../../types/health';
import { Button, ErrorText } from '../../ui';

const MUTING_PROBLEMS: HealthProblem[] = [
  'alertsOff',
  'ringerOff',
  'volumeLow',
];

/** Plays an alert exactly as a payment would, and names the cause when it is inaudible. */
export function TestAnnouncementButton() {
  const { t } = useTranslation();
  const { announcer } = useServices();
  const [hasPlayed, setHasPlayed] = useState(false);
  const mutingProblem = useHealth().health?.problems.find((problem) =>
    MUTING_PROBLEMS.includes(problem)
  );
  const { runAction, isRunning } = useAction(() => {
    setHasPlayed(true);
    announcer.announceTest();
    return announcer.waitUntilIdle();
  });
  return (
    <>
      {hasPlayed && mutingProblem && (
        <ErrorText message={t(`health.problems.${mutingProblem}.title`)} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon={Volume2}
        label={t('health.playTest')}
        onPress={runAction}
        isBusy={isRunning}
      />
    </>
  );
}
