import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: House },
  { routeName: 'Transactions', labelKey: 'tabs.transactions', icon: List },
  { routeName: 'Ledger', labelKey: 'tabs.ledger', icon: BookOpen },
  { routeName: 'Reports', labelKey: 'tabs.reports', icon: ChartColumn },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

/** Sizes each tab to its label: equal fifths would truncate the longer words. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab(routeName: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon glyph={icon} color={isSelected ? 'accent' : 'muted'} />
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: 6 },
  indicator: {
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.selected },
});
