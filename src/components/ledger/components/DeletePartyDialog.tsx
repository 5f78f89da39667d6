import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { formatBalanceSentence } from '../../../services/ledger/balanceText';
import {
  deleteParty,
  restoreParty,
} from '../../../services/ledger/partyActions';
import type { Party } from '../../../types/records';
import { ConfirmDialog, useShowToast } from '../../ui';

interface DeletePartyDialogProps {
  party: Party;
  balancePaise: number;
  onDeleted(): void;
  onCancel(): void;
}

export function DeletePartyDialog({
  party: { id, name },
  balancePaise,
  onDeleted,
  onCancel,
}: DeletePartyDialogProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();

  async function confirmDelete(): Promise<void> {
    await deleteParty(services, id);
    showToast({
      message: t('party.deleted', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => restoreParty(services, id),
      },
    });
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={t('party.deleteTitle', { name })}
      message={
        balancePaise === 0
          ? t('party.deleteMessage')
          : t('party.deleteMessageWithBalance', {
              balance: formatBalanceSentence(t, name, balancePaise),
            })
      }
      confirmLabel={t('common.delete')}
      onConfirm={confirmDelete}
      onCancel={onCancel}
    />
  );
}
