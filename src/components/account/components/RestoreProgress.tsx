import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { AppText, Card, ProgressBar } from '../../ui';

/** Shown only during a restore, while the totals are still incomplete. */
export function RestoreProgress() {
  const { t } = useTranslation();
  const { restore } = useObservable(useServices().sync.status);
  if (!restore) {
    return null;
  }
  const label = t('account.restoring', {
    done: restore.restoredCount,
    total: restore.totalCount,
  });
  return (
    <Card>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={restore.restoredCount / restore.totalCount}
      />
    </Card>
  );
}
