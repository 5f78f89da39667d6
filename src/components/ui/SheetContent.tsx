import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** One field with its label. */
const MIN_HEIGHT = 76;

/** Scrolls a field to the top of its sheet. Null outside a sheet. */
export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

interface SheetContentProps {
  /** Called when there is no room for one field. */
  onCramped(): void;
  children: ReactNode;
}

export function SheetContent({ onCramped, children }: SheetContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y })
      );
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height < MIN_HEIGHT) {
          onCramped();
        }
      }}
    >
      <View ref={contentRef} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>
          {children}
        </ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.large,
  },
});
