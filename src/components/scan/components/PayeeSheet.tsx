import type { TFunction } from 'i18next';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { UpiPayee } from '../../../services/upi/upiLink';
import { formatAmount, MAX_PAYMENT_PAISE } from '../../../utils/money';
import { AmountField, AppText, Button, ErrorText, Sheet } from '../../ui';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { PayeeSummary } from './PayeeSummary';
import { ScanNotice } from './ScanNotice';

interface PayeeSheetProps {
  payee: UpiPayee;
  onClose(): void;
  /** Called when the owner has finished with a payment that was handed over. */
  onDone(): void;
}

function getAmountHint(
  t: TFunction,
  payee: UpiPayee,
  typedPaise: number | null
): string | undefined {
  if (payee.amountProblem) {
    const limit = formatAmount(MAX_PAYMENT_PAISE);
    return t(`scan.amountProblems.${payee.amountProblem}`, { limit });
  }
  if (payee.amountPaise === null) {
    return t('scan.optionalAmountHint');
  }
  return typedPaise === payee.amountPaise
    ? undefined
    : t('scan.editedAmountHint', { amount: formatAmount(payee.amountPaise) });
}

export function PayeeSheet({ payee, onClose, onDone }: PayeeSheetProps) {
  const { t } = useTranslation();
  const form = usePaymentForm(payee);
  const { handOver, outcome } = form;

  // An edit changes only `am`, so an amount typed in rupees would be paid in that currency.
  if (payee.amountProblem === 'foreignCurrency') {
    return (
      <Sheet title={t('scan.payTo')} onClose={onClose}>
        <PayeeSummary payee={payee} />
        <ErrorText message={t('scan.amountProblems.foreignCurrency')} />
      </Sheet>
    );
  }

  // Pay is no longer the main action, so that a second tap does not pay twice.
  if (outcome === 'opened') {
    return (
      <Sheet
        title={t('scan.payTo')}
        onClose={onClose}
        footer={
          <>
            <ErrorText message={handOver.errorMessage} />
            <Button
              isCompact
              variant="link"
              label={t('scan.reopenApp')}
              onPress={handOver.runAction}
            />
            <Button label={t('common.done')} onPress={onDone} />
          </>
        }
      >
        <PayeeSummary payee={payee} />
        <ScanNotice
          icon={Info}
          color="accent"
          title={t('scan.handedOverTitle')}
          message={t('scan.handedOverHint')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('scan.payTo')}
      onClose={onClose}
      hasUnsavedInput={form.hasUnsavedInput}
      footer={
        <>
          <ErrorText message={handOver.errorMessage} />
          {outcome === 'noApp' && (
            <ScanNotice
              icon={TriangleAlert}
              color="danger"
              title={t('scan.noAppTitle')}
              message={t('scan.noAppHint')}
            />
          )}
          <Button
            variant="moneyOut"
            icon={ArrowUpRight}
            label={t('scan.pay')}
            onPress={handOver.runAction}
            isBusy={handOver.isRunning}
          />
        </>
      }
    >
      <PayeeSummary payee={payee} />
      <AmountField
        value={form.amountText}
        onChangeText={form.changeAmountText}
        amountError={form.amountError}
        hint={getAmountHint(t, payee, form.amountPaise)}
        selectTextOnFocus
      />
      <AppText variant="small" color="secondary">
        {t('scan.checkNameHint')}
      </AppText>
    </Sheet>
  );
}
