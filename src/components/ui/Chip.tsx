import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconGlyph;
  isActive?: boolean;
}

/** A compact button for a filter or a suggestion. */
export function Chip({ label, onPress, icon, isActive = false }: ChipProps) {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.chip, isActive && styles.active]}
    >
      {icon && <Icon glyph={icon} color="accent" size={sizes.smallIcon} />}
      <AppText variant={isActive ? 'label' : 'small'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
