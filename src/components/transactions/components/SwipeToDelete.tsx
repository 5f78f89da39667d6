import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Icon } from '../../ui';

const DELETE_DRAG_DISTANCE = 130;
const RETURN_DURATION_MS = 160;

interface SwipeToDeleteProps {
  /** Changes when the list recycles this view for another row. */
  rowId: string;
  onDelete(): Promise<void>;
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({
  rowId,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => offset.setValue(0), [offset, rowId]);

  async function finishSwipe(shouldDelete: boolean): Promise<void> {
    if (shouldDelete) {
      await onDelete();
    }
    Animated.timing(offset, {
      toValue: 0,
      duration: RETURN_DURATION_MS,
      useNativeDriver: true,
    }).start(() => setIsSwiping(false));
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: -spacing.gutter,
    failOffsetY: [-spacing.medium, spacing.medium],
    onActivate: () => {
      offset.stopAnimation();
      setIsSwiping(true);
    },
    onUpdate: ({ translationX }) => offset.setValue(Math.min(translationX, 0)),
    onDeactivate: ({ translationX, canceled }) =>
      finishSwipe(!canceled && translationX < -DELETE_DRAG_DISTANCE),
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={styles.backdrop}>
            <Icon glyph={Trash} color="onBright" />
            <AppText variant="strong" color="onBright">
              {t('common.delete')}
            </AppText>
          </View>
        )}
        <Animated.View
          style={[
            isSwiping && styles.swiped,
            { transform: [{ translateX: offset }] },
          ]}
        >
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Hides the backdrop behind a pressed, translucent row.
  swiped: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
