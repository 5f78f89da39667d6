import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useHealthMonitor } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import { PROBLEM_SEVERITIES } from '../../../services/health/evaluateHealth';
import { fixProblem } from '../../../services/health/fixProblem';
import { colors, spacing, type ColorName } from '../../../theme';
import type { HealthProblem, ProblemSeverity } from '../../../types/health';
import { AppText, Button, Card, ErrorText, Icon } from '../../ui';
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
  const color = SEVERITY_COLORS[severity];
  return (
    <Card style={{ borderColor: colors[color] }}>
      <View style={styles.summary}>
        <Icon glyph={PROBLEM_ICONS[problem]} color={color} />
        <View style={styles.text}>
          <AppText variant="strong">
            {t(`health.problems.${problem}.title`)}
          </AppText>
          <AppText variant="small" color="secondary">
            {t(`health.problems.${problem}.effect`)}
          </AppText>
        </View>
      </View>
      <Button
        isCompact
        variant={severity === 'advice' ? 'secondary' : 'primary'}
        label={t(`health.problems.${problem}.fix`)}
        onPress={fix.runAction}
        isBusy={fix.isRunning}
      />
      <ErrorText message={fix.errorMessage} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
