import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  createHandOverLink,
  type UpiPayee,
} from '../../../services/upi/upiLink';
import { formatDecimalAmount, parseAmountInput } from '../../../utils/money';

export function usePaymentForm(payee: UpiPayee) {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const initialText =
    payee.amountPaise === null ? '' : formatDecimalAmount(payee.amountPaise);
  const [amountText, setAmountText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [outcome, setOutcome] = useState<'opened' | 'noApp' | null>(null);

  const amount = parseAmountInput(amountText);
  const amountPaise = amount.isValid ? amount.amountPaise : null;
  // A code without an amount can be handed over as scanned, which keeps its signature.
  const amountError =
    amount.isValid || (amount.error === 'empty' && payee.amountPaise === null)
      ? null
      : amount.error;

  const handOver = useAction(async () => {
    setIsSubmitted(true);
    if (amountError === null) {
      Keyboard.dismiss();
      const link = createHandOverLink(payee, amountPaise);
      setOutcome(
        await externalApps.openUpiChooser(link, t('scan.chooserTitle'))
      );
    }
  });

  return {
    amountText,
    amountPaise,
    amountError: isSubmitted ? amountError : null,
    hasUnsavedInput: outcome !== 'opened' && amountText !== initialText,
    outcome,
    handOver,
    changeAmountText(text: string) {
      setAmountText(text);
      setIsSubmitted(false);
    },
  };
}
