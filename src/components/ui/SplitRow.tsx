import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

/** A label and its value at the two ends of a line. The value moves below when they do not fit. */
export function SplitRow(viewProps: Omit<ViewProps, 'style'>) {
  return <View {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
});
