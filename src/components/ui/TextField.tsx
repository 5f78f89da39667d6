import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, textVariants } from '../../theme';
import { AppText, FontFamilyContext } from './AppText';
import { ErrorText } from './ErrorText';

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
  return (
    <View style={styles.field}>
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
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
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
