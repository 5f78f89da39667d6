import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { editRow } from '../../../services/books/rowActions';
import type { TransactionRow } from '../../../types/records';
import { useShowToast } from '../../ui';

/** Unlinks a row without a confirmation and offers Undo. */
export function useUnlinkRow({ id, partyId }: TransactionRow): Action<[]> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  return useAction(async () => {
    await editRow(services, id, { partyId: null });
    showToast({
      message: t('partyLink.unlinked'),
      action: {
        label: t('common.undo'),
        onPress: () => editRow(services, id, { partyId }),
      },
    });
  });
}
