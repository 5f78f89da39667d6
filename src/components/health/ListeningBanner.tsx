import { useTranslation } from 'react-i18next';
import { useHealth } from '../../hooks/useHealth';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PROBLEM_SEVERITIES } from '../../services/health/evaluateHealth';
import { Banner } from '../ui';
import { PROBLEM_ICONS } from './problemIcons';

/** Shows the worst reason why a payment would not be heard, or nothing. */
export function ListeningBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const problem = useHealth().health?.problems[0];
  if (!problem || PROBLEM_SEVERITIES[problem] === 'advice') {
    return null;
  }
  return (
    <Banner
      tone={PROBLEM_SEVERITIES[problem] === 'critical' ? 'danger' : 'warning'}
      icon={PROBLEM_ICONS[problem]}
      title={t(`health.problems.${problem}.title`)}
      message={t(`health.problems.${problem}.effect`)}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
