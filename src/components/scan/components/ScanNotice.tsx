import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../../theme';
import { AppText, Icon, type IconGlyph } from '../../ui';

interface ScanNoticeProps {
  icon: IconGlyph;
  color: ColorName;
  title: string;
  hint: string;
}

export function ScanNotice({ icon, color, title, hint }: ScanNoticeProps) {
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { borderColor: colors[color] }]}
    >
      <Icon glyph={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.page,
  },
  text: { flex: 1 },
});
