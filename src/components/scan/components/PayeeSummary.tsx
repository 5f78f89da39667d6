import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import type { UpiPayee } from '../../../services/upi/upiLink';
import { spacing } from '../../../theme';
import { AppText, Button } from '../../ui';

interface PayeeSummaryProps {
  payee: UpiPayee;
}

export function PayeeSummary({ payee: { name, address } }: PayeeSummaryProps) {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const [isCopied, setIsCopied] = useState(false);

  function copyAddress(): void {
    externalApps.copyText(address);
    setIsCopied(true);
  }

  return (
    <View>
      <AppText variant="title" numberOfLines={name === null ? undefined : 3}>
        {name ?? address}
      </AppText>
      {name !== null && <AppText color="secondary">{address}</AppText>}
      <View aria-live="polite" style={styles.copyAction}>
        <Button
          isCompact
          variant="secondary"
          icon={isCopied ? Check : Copy}
          label={isCopied ? t('scan.upiIdCopied') : t('scan.copyUpiId')}
          onPress={copyAddress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  copyAction: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.small,
  },
});
