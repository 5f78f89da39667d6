import Bell from 'lucide-react-native/icons/bell';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { joinRows, splitSighting } from '../../../services/books/splitAndJoin';
import type { RowSighting } from '../../../services/books/rowDetail';
import { getDetectedName } from '../../../services/grouping/sighting';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { ActionButton, Card, ListRow, useShowToast } from '../../ui';

interface SightingCardProps {
  rowId: string;
  sighting: RowSighting;
}

export function SightingCard({ rowId, sighting }: SightingCardProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const splitting = useAction(async () => {
    await splitSighting(services, sighting.id);
    showToast({
      message: t('transactionDetail.splitDone'),
      action: {
        label: t('common.undo'),
        onPress: () => joinRows(services, rowId, sighting.id),
      },
    });
  });
  const isSms = sighting.source === 'sms';
  const phone = t(
    sighting.deviceId === services.deviceId
      ? 'transactionDetail.thisPhone'
      : 'transactionDetail.otherPhone'
  );
  const origin = [phone, formatDateAndTime(t, sighting.occurredAt)].join(' · ');
  const payer = getDetectedName(sighting) || t('common.unknownPayer');

  return (
    <Card>
      <ListRow
        icon={isSms ? MessageSquareText : Bell}
        title={
          isSms
            ? t('apps.bank')
            : t('transactionDetail.notificationFrom', {
                app: t(`apps.${sighting.upiApp}`),
              })
        }
        description={[payer, origin].join('\n')}
      />
      {sighting.canSplit && (
        <ActionButton
          isCompact
          variant="secondary"
          icon={Split}
          label={t('transactionDetail.split')}
          action={splitting}
        />
      )}
    </Card>
  );
}
