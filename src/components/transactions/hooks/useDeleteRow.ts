import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { deleteRow, restoreRow } from '../../../services/books/rowActions';
import type { TransactionRow } from '../../../types/records';
import { formatAmount } from '../../../utils/money';
import { useShowToast } from '../../ui';

/** Deletes a row without a confirmation. A toast offers Undo or reports the failure. */
export function useDeleteRow(
  onDeleted?: () => void
): (row: TransactionRow) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { runAction, errorMessage } = useAction(async (row: TransactionRow) => {
    await deleteRow(services, row.id);
    showToast({
      message: t('transactions.deleted', {
        amount: formatAmount(row.amountPaise),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => restoreRow(services, row.id),
      },
    });
    onDeleted?.();
  });

  useEffect(() => {
    if (errorMessage) {
      showToast({ message: errorMessage });
    }
  }, [errorMessage, showToast]);

  return runAction;
}
