import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useDeviceViews } from '../../../hooks/useDeviceViews';
import { useToday } from '../../../hooks/useToday';
import type { TimeRange } from '../../../types/records';
import { formatDate } from '../../../utils/dateFormat';
import { getPeriodRange } from '../../../utils/periods';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
} from '../../../utils/rangePresets';
import {
  Button,
  ButtonRow,
  Chip,
  ErrorText,
  OptionList,
  Section,
  Sheet,
} from '../../ui';

interface DateRangeSheetProps {
  /** Undefined means all dates. */
  range: TimeRange | undefined;
  /** `onClose` is called right after it. */
  onSelect(range: TimeRange | undefined): void;
  onClose(): void;
}

export function DateRangeSheet({
  range,
  onSelect,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { pickDate } = useDeviceViews();
  const today = useToday();
  const [customRange, setCustomRange] = useState(range ?? today);

  // A day picked beyond the other end moves that end too, so the range is never empty.
  const dayPicker = useAction(async (edge: keyof TimeRange) => {
    const time = await pickDate({
      initialTime:
        edge === 'from'
          ? customRange.from
          : Math.min(customRange.to, today.to) - 1,
      maximumTime: today.to - 1,
    });
    if (time === null) {
      return;
    }
    const day = getPeriodRange('day', time);
    setCustomRange(
      edge === 'from'
        ? { from: day.from, to: Math.max(customRange.to, day.to) }
        : { from: Math.min(customRange.from, day.from), to: day.to }
    );
  });

  function selectRange(selectedRange: TimeRange | undefined): void {
    onSelect(selectedRange);
    onClose();
  }

  return (
    <Sheet title={t('dateRange.title')} onClose={onClose}>
      <OptionList
        label={t('dateRange.title')}
        options={RANGE_PRESETS.map((preset) => ({
          value: preset,
          label: t(`dateRange.presets.${preset}`),
        }))}
        selected={findRangePreset(range, today.from)}
        onSelect={(preset) => selectRange(getPresetRange(preset, today.from))}
      />
      <Section title={t('dateRange.customTitle')}>
        <ButtonRow>
          <Chip
            icon={Calendar}
            label={t('dateRange.from', {
              date: formatDate(t, customRange.from),
            })}
            onPress={() => dayPicker.runAction('from')}
          />
          <Chip
            icon={Calendar}
            label={t('dateRange.to', {
              date: formatDate(t, customRange.to - 1),
            })}
            onPress={() => dayPicker.runAction('to')}
          />
        </ButtonRow>
        <ErrorText message={dayPicker.errorMessage} />
        <Button
          isCompact
          label={t('dateRange.applyCustom')}
          onPress={() => selectRange(customRange)}
        />
      </Section>
    </Sheet>
  );
}
