import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { restoreRow } from '../../../services/books/rowActions';
import { ActionButton, EmptyState } from '../../ui';

interface DeletedRowStateProps {
  rowId: string;
  canRestore: boolean;
}

/** Shown when the open row is deleted, for example on another phone. */
export function DeletedRowState({ rowId, canRestore }: DeletedRowStateProps) {
  const { t } = useTranslation();
  const services = useServices();
  const restoring = useAction(() => restoreRow(services, rowId));
  return (
    <EmptyState
      icon={Trash}
      title={t('transactionDetail.deletedTitle')}
      hint={t('transactionDetail.deletedHint')}
    >
      {canRestore && (
        <ActionButton
          variant="secondary"
          label={t('transactionDetail.restore')}
          action={restoring}
        />
      )}
    </EmptyState>
  );
}
