import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears a screen's footer, and the tab bar with a floating button above it.
const BOTTOM_OFFSET = 132;

export interface Toast {
  message: string;
  /** A rejection replaces the message. */
  action?: { label: string; onPress(): Promise<unknown> };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast was called outside ToastProvider');
  }
  return showToast;
}

interface ToastBarProps {
  toast: Toast;
  onDismiss(): void;
}

function ToastBar({ toast, onDismiss }: ToastBarProps) {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { runAction, errorMessage } = useAction(async () => {
    await toast.action?.onPress();
    onDismiss();
  });
  return (
    <View
      style={[
        styles.bar,
        !toast.action && styles.passive,
        { bottom: bottom + keyboardHeight + BOTTOM_OFFSET },
      ]}
    >
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        color="onBright"
        style={styles.message}
      >
        {errorMessage ?? toast.message}
      </AppText>
      {toast.action && (
        <Button
          isCompact
          variant="secondary"
          label={toast.action.label}
          onPress={runAction}
        />
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ToastBar
          key={toast.message}
          toast={toast}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.tiny,
    borderRadius: radii.dialog,
    // Light, so that it does not read as one more card or field.
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: {
    flex: 1,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.medium,
  },
});
