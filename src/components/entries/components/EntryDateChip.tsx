import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useDeviceViews } from '../../../hooks/useDeviceViews';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { moveToDay } from '../../../services/ledger/entryForm';
import { formatDate } from '../../../utils/dateFormat';
import { Chip, ErrorText } from '../../ui';

// Android's picker starts at 1900, and record times must not be negative.
const EARLIEST_ENTRY_TIME = Date.UTC(2000, 0, 1);

interface EntryDateChipProps {
  /** Null for the time of saving. */
  occurredAt: number | null;
  onChange(occurredAt: number): void;
}

export function EntryDateChip({ occurredAt, onChange }: EntryDateChipProps) {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const { pickDate } = useDeviceViews();
  const today = useToday();
  const picking = useAction(async () => {
    const now = clock.getTime();
    const initialTime = occurredAt ?? now;
    const dayTime = await pickDate({
      initialTime,
      minimumTime: EARLIEST_ENTRY_TIME,
      maximumTime: now,
    });
    if (dayTime !== null) {
      onChange(moveToDay(initialTime, dayTime, now));
    }
  });
  const isToday =
    occurredAt === null || (occurredAt >= today.from && occurredAt < today.to);
  return (
    <View style={styles.container}>
      <Chip
        icon={Calendar}
        label={t('entry.date', {
          date: isToday ? t('dates.today') : formatDate(t, occurredAt),
        })}
        isActive={!isToday}
        onPress={picking.runAction}
      />
      <ErrorText message={picking.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start' },
});
