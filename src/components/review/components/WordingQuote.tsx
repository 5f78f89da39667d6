import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';

interface WordingQuoteProps {
  wording: string;
}

export function WordingQuote({ wording }: WordingQuoteProps) {
  return (
    <View style={styles.quote}>
      <AppText variant="small" color="secondary">
        {wording}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
