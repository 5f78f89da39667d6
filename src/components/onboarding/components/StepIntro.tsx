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
      <Icon glyph={icon} color={iconColor} size={sizes.largeIcon} />
      <AppText role="heading" aria-live="polite" variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.small, paddingTop: spacing.tiny },
});
