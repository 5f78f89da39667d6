import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  danger: colors.danger,
  warning: colors.moneyOut,
  info: colors.accent,
};

interface BannerProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconGlyph;
  title: string;
  message?: string;
  onPress(): void;
  onPressIn?(): void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  ...pressProps
}: BannerProps) {
  return (
    <Touchable
      {...pressProps}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: TONE_COLORS[tone] }]}
    >
      <Icon glyph={icon} color="onBright" />
      <View style={styles.text}>
        <AppText variant="strong" color="onBright">
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="onBright">
            {message}
          </AppText>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} color="onBright" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
