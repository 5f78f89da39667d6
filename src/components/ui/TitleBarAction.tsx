import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface TitleBarActionProps {
  children: ReactNode;
}

/** Aligns a filled button in `TitleBar` with the gutter. */
export function TitleBarAction({ children }: TitleBarActionProps) {
  return <View style={styles.action}>{children}</View>;
}

const styles = StyleSheet.create({
  action: { flexShrink: 1, marginRight: spacing.medium },
});
