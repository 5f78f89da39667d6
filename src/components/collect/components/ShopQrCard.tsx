import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSettings } from '../../../hooks/useSettings';
import { colors, radii, spacing } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { AppText } from '../../ui';
import { ShopQrCode } from './ShopQrCode';

// Fractions of the window that leave room for the newest payment below the code.
const MAX_WIDTH_RATIO = 0.75;
const MAX_HEIGHT_RATIO = 0.34;

interface ShopQrCardProps {
  amountPaise: number | null;
  /** Withholds the code, which would not carry the amount that the owner meant. */
  isAmountInvalid: boolean;
}

export function ShopQrCard({ amountPaise, isAmountInvalid }: ShopQrCardProps) {
  const { t } = useTranslation();
  const { shopName, shopUpiId } = useSettings();
  const { width, height } = useWindowDimensions();
  const size = Math.round(
    Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO)
  );
  const frameStyle = [styles.frame, { width: size, minHeight: size }];
  return (
    <View style={styles.card}>
      <AppText variant="heading" isCentered>
        {amountPaise === null
          ? t('collect.scanToPay')
          : t('collect.scanToPayAmount', { amount: formatAmount(amountPaise) })}
      </AppText>
      {isAmountInvalid ? (
        <View style={frameStyle}>
          <AppText color="secondary" isCentered style={styles.hint}>
            {t('collect.fixAmountHint')}
          </AppText>
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('collect.qrCodeLabel', { upiId: shopUpiId })}
          style={frameStyle}
        >
          <ShopQrCode amountPaise={amountPaise} size={size} />
        </View>
      )}
      <AppText
        variant="small"
        color="secondary"
        isCentered
        style={styles.payee}
      >
        {[shopName, shopUpiId].filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.field,
  },
  payee: { alignSelf: 'stretch' },
  hint: { padding: spacing.gutter },
});
