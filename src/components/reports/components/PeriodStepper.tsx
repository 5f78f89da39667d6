import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useDeviceViews } from '../../../hooks/useDeviceViews';
import {
  formatPeriod,
  formatRelativePeriod,
} from '../../../services/reports/periodLabels';
import { getPeriodOffset } from '../../../services/reports/report';
import { sizes, spacing } from '../../../theme';
import type { TimeRange } from '../../../types/records';
import { getPeriodRange, type PeriodUnit } from '../../../utils/periods';
import { AppText, ErrorText, Icon, IconButton, Touchable } from '../../ui';

interface PeriodStepperProps {
  unit: PeriodUnit;
  offset: number;
  today: TimeRange;
  onSelectOffset(offset: number): void;
}

/** Names the selected period. The arrows step through periods, and the name opens a calendar. */
export function PeriodStepper({
  unit,
  offset,
  today,
  onSelectOffset,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const { pickDate } = useDeviceViews();
  const range = getPeriodRange(unit, today.from, offset);
  const period = formatPeriod(t, unit, range);
  const relativeName = formatRelativePeriod(t, unit, offset);
  const datePicker = useAction(async () => {
    const time = await pickDate({
      initialTime: range.from,
      maximumTime: today.to - 1,
    });
    if (time !== null) {
      onSelectOffset(getPeriodOffset(unit, today.from, time));
    }
  });

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t(`reports.earlier.${unit}`)}
          onPress={() => onSelectOffset(offset - 1)}
        />
        <Touchable
          accessibilityHint={t('reports.pickDateHint')}
          onPress={datePicker.runAction}
          style={styles.period}
        >
          <Icon glyph={Calendar} color="accent" size={sizes.smallIcon} />
          <View aria-live="polite" style={styles.names}>
            <AppText variant="strong" isCentered>
              {relativeName ?? period}
            </AppText>
            {relativeName !== null && (
              <AppText variant="caption" color="muted" isCentered>
                {period}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t(`reports.later.${unit}`)}
          isDisabled={offset >= 0}
          onPress={() => onSelectOffset(offset + 1)}
        />
      </View>
      <ErrorText message={datePicker.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  period: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  names: { flexShrink: 1 },
});
