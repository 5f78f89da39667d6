import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { colors, spacing } from '../../theme';
import { ErrorState } from './ErrorState';

/** Most queries finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

interface QueryStatusProps {
  query: Pick<LiveQuery<unknown>, 'hasFailed' | 'reload'>;
}

function DelayedSpinner() {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  ) : null;
}

/** The loading or error state of a query that has no data. */
export function QueryStatus({ query }: QueryStatusProps) {
  const { t } = useTranslation();
  return query.hasFailed ? (
    <ErrorState
      title={t('errors.loadFailedTitle')}
      hint={t('errors.loadFailedHint')}
      onRetry={query.reload}
    />
  ) : (
    <DelayedSpinner />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.hero },
});
