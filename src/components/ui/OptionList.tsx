import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionListProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  selected: Value | null;
  onSelect(value: Value): void;
}

/** A single choice, two options to a line where they fit. */
export function OptionList<Value extends string>({
  label,
  options,
  selected,
  onSelect,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value, label: optionLabel }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.option, value === selected && styles.selected]}
        >
          <AppText style={styles.label}>{optionLabel}</AppText>
          <View style={value !== selected && styles.hidden}>
            <Icon glyph={Check} color="accent" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.medium,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
