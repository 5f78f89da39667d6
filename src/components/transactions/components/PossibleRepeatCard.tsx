import Merge from 'lucide-react-native/icons/merge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { joinRows } from '../../../services/books/splitAndJoin';
import type { ListedRow } from '../../../services/books/rowList';
import { getRowName } from '../../../services/books/rowName';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import {
  ActionButton,
  AppBadge,
  ListRow,
  NoticeCard,
  useShowToast,
} from '../../ui';

interface PossibleRepeatCardProps {
  rowId: string;
  original: ListedRow;
}

export function PossibleRepeatCard({
  rowId,
  original,
}: PossibleRepeatCardProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const joining = useAction(async () => {
    await joinRows(services, original.id, rowId);
    showToast({ message: t('transactionDetail.joinDone') });
  });

  return (
    <NoticeCard
      icon={TriangleAlert}
      color="moneyOut"
      title={t('transactions.possibleRepeat')}
      message={t('transactionDetail.repeatHint')}
    >
      <ListRow
        title={[
          formatAmount(original.amountPaise),
          getRowName(t, original),
        ].join(' · ')}
        description={[
          formatDateAndTime(t, original.occurredAt),
          t(`apps.${original.upiApp}`),
        ].join(' · ')}
        trailing={<AppBadge upiApp={original.upiApp} />}
      />
      <ActionButton
        isCompact
        icon={Merge}
        label={t('transactionDetail.join')}
        action={joining}
      />
    </NoticeCard>
  );
}
