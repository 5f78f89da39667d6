import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DatePickerRequest } from '../../types/device';

function createDate(time: number | undefined): Date | undefined {
  return time === undefined ? undefined : new Date(time);
}

export function pickDate({
  initialTime,
  minimumTime,
  maximumTime,
}: DatePickerRequest): Promise<number | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(initialTime),
      minimumDate: createDate(minimumTime),
      maximumDate: createDate(maximumTime),
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  );
}
