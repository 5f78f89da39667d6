import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useHealthMonitor } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import { PROBLEM_SEVERITIES } from '../../../services/health/evaluateHealth';
import { fixProblem } from '../../../services/health/fixProblem';
import { type ColorName } from '../../../theme';
import type { HealthProblem, ProblemSeverity } from '../../../types/health';
import { ActionButton, AppText, NoticeCard } from '../../ui';
import { PROBLEM_ICONS } from '../problemIcons';
import { SystemSettingsButton } from './SystemSettingsButton';

const SEVERITY_COLORS: Record<ProblemSeverity, ColorName> = {
  critical: 'danger',
  warning: 'moneyOut',
  advice: 'accent',
};

interface ProblemCardProps {
  problem: HealthProblem;
}

export function ProblemCard({ problem }: ProblemCardProps) {
  const { t } = useTranslation();
  const services = useServices();
  const monitor = useHealthMonitor();
  const fix = useAction(() => fixProblem(services, monitor, problem));
  const severity = PROBLEM_SEVERITIES[problem];

  return (
    <NoticeCard
      icon={PROBLEM_ICONS[problem]}
      color={SEVERITY_COLORS[severity]}
      title={t(`health.problems.${problem}.title`)}
      message={t(`health.problems.${problem}.effect`)}
    >
      <ActionButton
        isCompact
        variant={severity === 'advice' ? 'secondary' : 'primary'}
        label={t(`health.problems.${problem}.fix`)}
        action={fix}
      />
      {problem === 'listenerStopped' && (
        <>
          <AppText variant="small" color="secondary">
            {t('health.toggleAccessHint')}
          </AppText>
          <SystemSettingsButton
            page="notificationAccess"
            label={t('health.openAccessSettings')}
          />
        </>
      )}
    </NoticeCard>
  );
}
