import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { appColors, radii, sizes } from '../../theme';
import type { UpiApp } from '../../types/records';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

// Monograms, because the apps' logos are their owners' trademarks.
const MARKS: Record<UpiApp, string | IconGlyph> = {
  phonepe: 'Pe',
  gpay: 'G',
  paytm: 'Pt',
  bhim: 'B',
  amazonpay: 'A',
  bank: Landmark,
  other: Smartphone,
  none: Banknote,
};

interface AppBadgeProps {
  upiApp: UpiApp;
}

/** Decorative: show the app's name beside it. */
export function AppBadge({ upiApp }: AppBadgeProps) {
  const mark = MARKS[upiApp];
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: appColors[upiApp] }]}
    >
      {typeof mark === 'string' ? (
        <AppText variant="strong" color="onBright" allowFontScaling={false}>
          {mark}
        </AppText>
      ) : (
        <Icon glyph={mark} color="onBright" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
