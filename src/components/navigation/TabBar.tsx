import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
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

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

function TabButton({
  tab: { routeName, labelKey, icon },
  isSelected,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();

  function selectTab(): void {
    // `useScrollToTop` listens for this event.
    const { routes } = navigation.getState();
    const target = routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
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
}

const MemoizedTabButton = memo(TabButton);

/** Sizes each tab to its label: equal fifths would truncate the longer words. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <MemoizedTabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          navigation={navigation}
        />
      ))}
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
