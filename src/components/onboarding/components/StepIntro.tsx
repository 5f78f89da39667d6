import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../../theme';
import { AppText, Icon, type IconGlyph } from '../../ui';

interface StepIntroProps {
  icon: IconGlyph;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

export function StepIntro({
  icon,
  iconColor = 'accent',
  title,
  message,
}: StepIntroProps) {
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <Icon glyph={icon} color={iconColor} size={sizes.largeIcon} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {message ? <AppText color="secondary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.small, paddingTop: spacing.tiny },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
