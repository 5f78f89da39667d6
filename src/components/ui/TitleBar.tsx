import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  onBack?(): void;
  /** Controls at the end of the bar. */
  actions?: ReactNode;
}

export function TitleBar({ title, onBack, actions }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, onBack ? styles.withBack : styles.withoutBack]}>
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
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 60,
    paddingVertical: spacing.tiny,
    paddingRight: spacing.small,
  },
  withBack: { paddingLeft: spacing.tiny },
  // A tab's title is one word, so a wide action moves below it rather than splitting it.
  withoutBack: {
    flexWrap: 'wrap',
    gap: spacing.tiny,
    paddingLeft: spacing.gutter,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
