import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { colors, spacing } from '../../theme';
import { ErrorState } from './ErrorState';

interface QueryStatusProps {
  query: Pick<LiveQuery<unknown>, 'hasFailed' | 'reload'>;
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
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.hero },
});
