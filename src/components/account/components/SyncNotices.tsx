import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import type { RestoreProgress } from '../../../services/sync/syncCursor';
import { formatCount } from '../../../utils/formatCount';
import { AppText, Card, NoticeCard, ProgressBar } from '../../ui';

function RestoreCard({ restoredCount, totalCount }: RestoreProgress) {
  const { t } = useTranslation();
  const label = t('account.restoring', {
    done: formatCount(restoredCount),
    total: formatCount(totalCount),
  });
  return (
    <Card>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={restoredCount / totalCount} />
    </Card>
  );
}

/** Reasons why the totals may be off: a restore in progress, or a wrong clock. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { restore } = useObservable(sync.status);
  const isClockWrong = useObservable(sync.isClockWrong);
  return (
    <>
      {restore && <RestoreCard {...restore} />}
      {isClockWrong && sync.isEnabled() && (
        <NoticeCard
          icon={ClockAlert}
          color="moneyOut"
          title={t('account.clockWrong')}
          message={t('account.clockWrongHint')}
        />
      )}
    </>
  );
}
