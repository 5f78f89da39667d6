import { useEffect, useState } from 'react';
import type { TimeRange } from '../types/records';
import { MINUTE_MS } from '../utils/durations';
import { getPeriodRange } from '../utils/periods';
import { useServices } from './useServices';

/** Returns the current local day. It changes at midnight and when the clock or time zone does. */
export function useToday(): TimeRange {
  const { clock, visibility } = useServices().device;
  const [today, setToday] = useState(() =>
    getPeriodRange('day', clock.getTime())
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshToday(): void {
      const now = clock.getTime();
      const range = getPeriodRange('day', now);
      setToday((previous) => (previous.from === range.from ? previous : range));
      clearTimeout(timer);
      timer = setTimeout(refreshToday, Math.min(range.to - now, MINUTE_MS));
    }
    refreshToday();
    const unsubscribe = visibility.subscribe(refreshToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, visibility]);

  return today;
}
