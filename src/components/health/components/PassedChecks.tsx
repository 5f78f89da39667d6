import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { HealthCheck } from '../../../types/health';
import { AppText, Card, Icon, Section } from '../../ui';

interface PassedChecksProps {
  checks: readonly HealthCheck[];
}

export function PassedChecks({ checks }: PassedChecksProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('health.passedTitle')}>
      <Card>
        {checks.map((check) => (
          <View key={check} style={styles.row}>
            <Icon glyph={Check} color="moneyIn" />
            <AppText variant="small" style={styles.text}>
              {t(`health.passed.${check}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
