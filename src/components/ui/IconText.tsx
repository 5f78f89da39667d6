import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface IconTextProps {
  icon: IconGlyph;
  iconColor: ColorName;
  message: string;
}

/** One line of status. Screen readers announce a change of `message`. */
export function IconText({ icon, iconColor, message }: IconTextProps) {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} color={iconColor} />
      <AppText aria-live="polite" variant="small" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
