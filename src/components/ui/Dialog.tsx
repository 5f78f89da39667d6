import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

/** A centred card, shown while mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  return (
    <ModalLayer title={title} placement="center" onRequestClose={onClose}>
      <ScrollView
        style={styles.card}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText color="secondary">{message}</AppText> : null}
        {children}
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    margin: spacing.gutter,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.medium, padding: spacing.gutter },
});
