import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 160;
const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays above the keyboard. Put Save here. */
  footer?: ReactNode;
  /** Asks before closing. */
  hasUnsavedInput?: boolean;
}

function animateToOpen(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    useNativeDriver: true,
  }).start();
}

/**
 * A slide-up sheet, shown while mounted. Keep form state in the component that
 * renders the sheet: `children` unmount while the app is locked.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasUnsavedInput = false,
}: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () =>
    hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose();

  useEffect(() => animateToOpen(offset), [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.small,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      animateToOpen(offset);
      if (translationY > CLOSE_DRAG_DISTANCE) {
        requestClose();
      }
    },
  });

  return (
    <ModalLayer title={title} placement="bottom" onRequestClose={requestClose}>
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.titleBar}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.keep')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.gutter,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.large,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.large,
  },
});
