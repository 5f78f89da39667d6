import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors, radii, sizes, spacing, textVariants } from '../../theme';
import { AppText, FontFamilyContext } from './AppText';
import { ErrorText } from './ErrorText';
import { ModalShownContext } from './ModalLayer';
import { ScrollToFieldContext } from './SheetContent';

/** A modal's window gains input focus a few frames after `onShow`, and no event reports it. */
const WINDOW_FOCUS_DELAY_MS = 200;
// Android paints this colour behind selected text as given, so it needs an alpha.
const SELECTION_COLOR = `${colors.accent}66`;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur'
> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * In a modal, `autoFocus` runs before the window has input focus, and Android ignores its
 * request for the keyboard. This repeats the request unless the user has moved on.
 */
function requestKeyboard(input: TextInput | null): void {
  if (input?.isFocused() && !Keyboard.isVisible()) {
    // focus() does nothing on a focused input.
    input.blur();
    input.focus();
  }
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const fontFamily = useContext(FontFamilyContext);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isModalShown = useContext(ModalShownContext);
  const [initialValue] = useState(inputProps.value);
  // With `selectTextOnFocus`, a refocus after the first key would select the typed text.
  const needsKeyboard =
    isModalShown && inputProps.autoFocus && inputProps.value === initialValue;

  useEffect(() => {
    if (!needsKeyboard) {
      return;
    }
    const timer = setTimeout(
      () => requestKeyboard(inputRef.current),
      WINDOW_FOCUS_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [needsKeyboard]);

  // Android scrolls only the input into view, which leaves its error and suggestions hidden.
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const isTyping = useKeyboardHeight() > 0 && isFocused;
  useEffect(() => {
    if (isTyping && fieldRef.current) {
      scrollToField?.(fieldRef.current);
    }
  }, [isTyping, scrollToField]);

  return (
    <View ref={fieldRef} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="small" color="secondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily }, style]}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
    paddingLeft: 0,
    paddingRight: spacing.medium,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
