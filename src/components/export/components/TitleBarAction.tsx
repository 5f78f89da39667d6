import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

interface TitleBarActionProps {
  children: ReactNode;
}

/** Aligns a button with the gutter, and wraps a long label before it squeezes the title. */
export function TitleBarAction({ children }: TitleBarActionProps) {
  return <View style={styles.action}>{children}</View>;
}

const styles = StyleSheet.create({
  action: { maxWidth: '45%', marginRight: spacing.medium },
});
