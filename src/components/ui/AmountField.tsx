import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { textVariants } from '../../theme';
import {
  formatAmount,
  MAX_PAYMENT_PAISE,
  type AmountError,
} from '../../utils/money';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends Partial<TextFieldProps> {
  /** From `parseAmountInput`. */
  amountError?: AmountError | null;
  /** The limit passed to `parseAmountInput`, named in the error message. */
  maxPaise?: number;
}

export function AmountField({
  amountError,
  maxPaise = MAX_PAYMENT_PAISE,
  label,
  error,
  ...fieldProps
}: AmountFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t('amount.label')}
      inputMode="decimal"
      leading={<Icon glyph={IndianRupee} color="secondary" />}
      error={
        amountError
          ? t(`amount.errors.${amountError}`, { limit: formatAmount(maxPaise) })
          : error
      }
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: textVariants.title.fontSize,
    fontWeight: textVariants.title.fontWeight,
  },
});
