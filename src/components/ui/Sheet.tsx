import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SheetContent } from './SheetContent';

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
  const keyboardHeight = useKeyboardHeight();
  const [isContentCramped, setIsContentCramped] = useState(false);
  // On a small screen with large text, the title and footer can fill the space above the keyboard.
  const isTitleHidden = isContentCramped && keyboardHeight > 0;
  const requestClose = () =>
    hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose();

  useEffect(() => animateToOpen(offset), [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.small,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, canceled }) => {
      animateToOpen(offset);
      if (!canceled && translationY > CLOSE_DRAG_DISTANCE) {
        requestClose();
      }
    },
  });

  return (
    <ModalLayer title={title} placement="bottom" onRequestClose={requestClose}>
      <Animated.View
        style={[
          styles.sheet,
          isTitleHidden && styles.untitled,
          { paddingBottom: bottom, transform: [{ translateY: offset }] },
        ]}
      >
        {!isTitleHidden && (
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
        )}
        <SheetContent onCramped={() => setIsContentCramped(true)}>
          {children}
        </SheetContent>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={onClose}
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
  title: { flex: 1, paddingVertical: spacing.small },
  untitled: { paddingTop: spacing.medium },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.large,
  },
});
