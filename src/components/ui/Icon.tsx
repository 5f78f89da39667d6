import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme';

/** A default import from `lucide-react-native/icons/<name>`. */
export type IconGlyph = ComponentType<{ color?: string; size?: number }>;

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
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(IconView);
