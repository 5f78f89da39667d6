import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: 'onBright' },
  moneyIn: { background: colors.moneyIn, foreground: 'onBright' },
  moneyOut: { background: colors.moneyOut, foreground: 'onBright' },
  danger: { background: colors.danger, foreground: 'onBright' },
  secondary: { background: colors.selected, foreground: 'text' },
  link: { background: undefined, foreground: 'accent' },
  dangerLink: { background: undefined, foreground: 'danger' },
} satisfies Record<
  string,
  { background: string | undefined; foreground: ColorName }
>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** For actions inside cards and beside the main pair. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  const content = (
    <>
      {icon && (
        <Icon
          glyph={icon}
          color={foreground}
          size={isCompact ? sizes.smallIcon : sizes.icon}
        />
      )}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      // Without a label, Android keeps "busy" as the button's name after the first press.
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles.content,
        isCompact && styles.compact,
        { backgroundColor: background },
      ]}
    >
      {/* The hidden content keeps the button's size, so that a `ButtonRow` does not reflow. */}
      {isBusy ? (
        <>
          <View style={[styles.content, styles.hidden]}>{content}</View>
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        content
      )}
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when long words or large text do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.rowItem}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: 18,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.button,
  },
  compact: { paddingVertical: spacing.small },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  hidden: { flexShrink: 1, opacity: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
});
