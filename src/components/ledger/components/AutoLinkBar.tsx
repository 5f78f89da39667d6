import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import type { TransactionRow } from '../../../types/records';
import { AppText, Button, ErrorText } from '../../ui';
import { useUnlinkRow } from '../hooks/useUnlinkRow';

interface AutoLinkBarProps {
  row: TransactionRow;
}

export function AutoLinkBar({ row }: AutoLinkBarProps) {
  const { t } = useTranslation();
  const unlinking = useUnlinkRow(row);
  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <AppText variant="caption" color="muted">
          {t('partyLink.automatic')}
        </AppText>
        <ErrorText message={unlinking.errorMessage} />
      </View>
      <Button
        isCompact
        variant="link"
        icon={Unlink}
        label={t('partyLink.unlink')}
        onPress={unlinking.runAction}
        isBusy={unlinking.isRunning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flexShrink: 1, paddingVertical: spacing.tiny },
});
