import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useHealth } from '../../hooks/useHealth';
import { PROBLEM_SEVERITIES } from '../../services/health/evaluateHealth';
import { Banner } from '../ui';
import { useHealthLink } from './hooks/useHealthLink';
import { PROBLEM_ICONS } from './problemIcons';

/** Shows the worst reason why a payment would not be heard, or nothing. */
export function ListeningBanner() {
  const { t } = useTranslation();
  const healthLink = useHealthLink();
  const { health, hasFailed } = useHealth();
  const problem = health?.problems[0];
  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('health.checkFailedTitle')}
        {...healthLink}
      />
    );
  }
  if (!problem || PROBLEM_SEVERITIES[problem] === 'advice') {
    return null;
  }
  return (
    <Banner
      tone={PROBLEM_SEVERITIES[problem] === 'critical' ? 'danger' : 'warning'}
      icon={PROBLEM_ICONS[problem]}
      title={t(`health.problems.${problem}.title`)}
      message={t(`health.problems.${problem}.effect`)}
      {...healthLink}
    />
  );
}
