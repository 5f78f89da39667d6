import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface EmptyStateProps {
  title: string;
  hint: string;
  icon?: IconGlyph;
  /** The first action. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, icon, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon && <Icon glyph={icon} color="muted" size={sizes.largeIcon} />}
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="muted" isCentered>
        {hint}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gutter,
  },
  actions: {
    alignSelf: 'stretch',
    gap: spacing.medium,
    marginTop: spacing.small,
  },
});
