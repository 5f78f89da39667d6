import { memo, type ComponentType } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme';

/** A default import from `lucide-react-native/icons/<name>`. */
export type IconGlyph = ComponentType<{
  color?: string;
  size?: number;
  style?: ViewStyle;
}>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

function IconView({
  glyph: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps) {
  return <Glyph color={colors[color]} size={size} style={styles.icon} />;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(IconView);

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
