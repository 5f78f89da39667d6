import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { HealthCheck } from '../../../types/health';
import { Card, IconText, Section } from '../../ui';

interface PassedChecksProps {
  checks: readonly HealthCheck[];
}

export function PassedChecks({ checks }: PassedChecksProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('health.passedTitle')}>
      <Card>
        {checks.map((check) => (
          <IconText
            key={check}
            icon={Check}
            iconColor="moneyIn"
            message={t(`health.passed.${check}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
