import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  children: ReactNode;
  onBack?(): void;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** Stays above the keyboard and the system bar. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  title,
  children,
  onBack,
  actions,
  footer,
  isScrollable = true,
  refreshControl,
}: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  // Under edge-to-edge, Android does not resize the window for the keyboard.
  // The keyboard covers the bottom inset, so the offset takes that padding back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, safeArea]}>
        <View style={[styles.titleBar, onBack && styles.titleBarWithBack]}>
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: spacing.tiny,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.small,
  },
  titleBarWithBack: { paddingLeft: spacing.tiny },
  content: {
    flexGrow: 1,
    gap: spacing.large,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
