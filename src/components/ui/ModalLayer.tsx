import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';

/** True while the app is locked. A modal is its own window, so it must hide itself. */
export const ContentHiddenContext = createContext(false);

interface ModalLayerProps {
  title: string;
  placement: 'center' | 'bottom';
  /** Called by the back button and by a tap outside. */
  onRequestClose(): void;
  children: ReactNode;
}

export function ModalLayer({
  title,
  placement,
  onRequestClose,
  children,
}: ModalLayerProps) {
  const isHidden = useContext(ContentHiddenContext);
  const { top } = useSafeAreaInsets();
  if (isHidden) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onRequestClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, styles[placement], { paddingTop: top }]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
