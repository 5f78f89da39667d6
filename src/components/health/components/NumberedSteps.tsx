import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { AppText } from '../../ui';

interface NumberedStepsProps {
  steps: readonly string[];
}

export function NumberedSteps({ steps }: NumberedStepsProps) {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <AppText variant="label" color="accent" isCentered style={styles.number}>
        {index + 1}
      </AppText>
      <AppText variant="small" style={styles.text}>
        {step}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.medium },
  number: { minWidth: sizes.icon },
  text: { flex: 1 },
});
