import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_NAME_LENGTH,
  MAX_RECORD_PAISE,
} from '../../../../protocol/records';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { addReviewItem } from '../../../services/review/reviewActions';
import type { ReviewItem } from '../../../services/review/reviewTable';
import {
  formatAmount,
  formatDecimalAmount,
  parseAmountInput,
} from '../../../utils/money';
import { collapseWhitespace } from '../../../utils/text';
import {
  ActionButton,
  AmountField,
  AppText,
  Sheet,
  TextField,
  useShowToast,
} from '../../ui';

interface AddPaymentSheetProps {
  item: ReviewItem;
  onClose(): void;
}

export function AddPaymentSheet({ item, onClose }: AddPaymentSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const initialAmount =
    item.amountPaise === null ? '' : formatDecimalAmount(item.amountPaise);
  const [amountInput, setAmountInput] = useState(initialAmount);
  const [payerInput, setPayerInput] = useState(item.partyName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amount = parseAmountInput(amountInput, MAX_RECORD_PAISE);

  const submission = useAction(async () => {
    setIsSubmitted(true);
    if (!amount.isValid) {
      return;
    }
    const isNewRow = await addReviewItem(services, item.id, {
      amountPaise: amount.amountPaise,
      partyName: collapseWhitespace(payerInput),
    });
    showToast({
      message: isNewRow
        ? t('review.added', { amount: formatAmount(amount.amountPaise) })
        : t('review.alreadyRecorded'),
    });
    onClose();
  });

  return (
    <Sheet
      title={t('review.addTitle')}
      onClose={onClose}
      hasUnsavedInput={
        amountInput !== initialAmount || payerInput !== item.partyName
      }
      footer={
        <ActionButton
          variant="moneyIn"
          icon={Check}
          label={t('review.addConfirm')}
          action={submission}
        />
      }
    >
      <AppText color="secondary">{t('review.addHint')}</AppText>
      <AmountField
        value={amountInput}
        onChangeText={setAmountInput}
        autoFocus={item.amountPaise === null}
        maxPaise={MAX_RECORD_PAISE}
        amountError={isSubmitted && !amount.isValid ? amount.error : null}
      />
      <TextField
        label={t('review.payerLabel')}
        value={payerInput}
        onChangeText={setPayerInput}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
    </Sheet>
  );
}
