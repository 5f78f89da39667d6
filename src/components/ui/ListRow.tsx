import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconGlyph;
  iconColor?: ColorName;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  onPressIn?(): void;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function RowContent({
  title,
  description,
  icon,
  iconColor = 'accent',
}: RowContentProps) {
  return (
    <>
      {icon && <Icon glyph={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {description ? (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

/** A row inside a `Card` or `Sheet`. */
export function ListRow({
  onPress,
  onPressIn,
  trailing,
  ...content
}: ListRowProps) {
  return onPress ? (
    <Touchable onPress={onPress} onPressIn={onPressIn} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon glyph={ChevronRight} color="muted" />}
    </Touchable>
  ) : (
    <View style={styles.row}>
      <RowContent {...content} />
      {trailing}
    </View>
  );
}

/** The whole row is the switch, so that it is one large target with one accessible name. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, paddingVertical: spacing.tiny },
  track: {
    width: 50,
    padding: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
  thumbOn: { backgroundColor: colors.onBright },
});
