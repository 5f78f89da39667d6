import { createContext, useContext, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors } from '../../theme';

/** True while the app is locked. A modal is its own window, so it must hide itself. */
export const ContentHiddenContext = createContext(false);

/** True inside a modal once Android has shown its window. */
export const ModalShownContext = createContext(false);

interface ModalLayerProps {
  title: string;
  placement: 'center' | 'bottom';
  /** Called by the back button and by a tap outside. */
  onRequestClose(): void;
  children: ReactNode;
}

function ModalWindow({
  title,
  placement,
  onRequestClose,
  children,
}: ModalLayerProps) {
  const [isShown, setIsShown] = useState(false);
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView would ignore a keyboard that is already open when it mounts.
  const keyboardHeight = useKeyboardHeight();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // A sheet extends under the system bar and pads its own content.
    paddingBottom:
      keyboardHeight + (placement === 'center' ? insets.bottom : 0),
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onRequestClose}
        />
        <View style={[styles.content, styles[placement], safeArea]}>
          <ModalShownContext value={isShown}>{children}</ModalShownContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function ModalLayer(props: ModalLayerProps) {
  const isHidden = useContext(ContentHiddenContext);
  return isHidden ? null : <ModalWindow {...props} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
