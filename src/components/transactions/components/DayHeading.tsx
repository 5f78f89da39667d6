import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../services/books/totals';
import { colors, spacing } from '../../../theme';
import type { TimeRange } from '../../../types/records';
import { formatDate, formatWeekday } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppText, SplitRow } from '../../ui';

interface DayHeadingProps {
  day: TimeRange;
  today: TimeRange;
  /** Undefined while loading. */
  totals: Totals | undefined;
}

export function DayHeading({ day, today, totals }: DayHeadingProps) {
  const { t } = useTranslation();

  function formatDay(): string {
    if (day.from === today.from) {
      return t('dates.today');
    }
    return day.to === today.from
      ? t('dates.yesterday')
      : `${formatWeekday(t, day.from)}, ${formatDate(t, day.from)}`;
  }

  return (
    <View testID="day-heading" style={styles.heading}>
      <SplitRow>
        <AppText role="heading" variant="label" color="secondary">
          {formatDay()}
        </AppText>
        {totals && totals.received.count > 0 && (
          <AppText variant="label">
            {formatAmount(totals.received.amountPaise)}
          </AppText>
        )}
      </SplitRow>
      {totals && totals.creditGiven.count > 0 && (
        <AppText variant="caption" color="moneyOut" style={styles.credit}>
          {t('transactions.creditTotal', {
            amount: formatAmount(totals.creditGiven.amountPaise),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    backgroundColor: colors.page,
  },

  credit: { textAlign: 'right' },
});
