import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { parseUpiLink, type UpiPayee } from '../../../services/upi/upiLink';
import { SECOND_MS } from '../../../utils/durations';

const NOTICE_DURATION_MS = 4 * SECOND_MS;
/** The camera still points at a dismissed code, which would reopen its sheet at once. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;

interface ScanResult {
  payee: UpiPayee | null;
  /** True while a code that is not a UPI link is in view, and briefly after. */
  isCodeRejected: boolean;
  handleCodeRead(code: string): void;
  dismissPayee(): void;
}

export function useScanResult(): ScanResult {
  const { clock } = useServices().device;
  const [payee, setPayee] = useState<UpiPayee | null>(null);
  const [rejectedAtMs, setRejectedAtMs] = useState<number | null>(null);
  const dismissedRef = useRef<{ link?: string; untilMs: number }>({
    untilMs: 0,
  });

  const handleCodeRead = useCallback(
    (code: string) => {
      const scanned = parseUpiLink(code);
      const elapsedMs = clock.getElapsedTime();
      const { link, untilMs } = dismissedRef.current;
      setRejectedAtMs(scanned ? null : elapsedMs);
      if (scanned && (scanned.link !== link || elapsedMs >= untilMs)) {
        // A frame already in flight must not replace the payee that is on screen.
        setPayee((shownPayee) => shownPayee ?? scanned);
      }
    },
    [clock]
  );

  useEffect(() => {
    if (rejectedAtMs === null) {
      return;
    }
    const timer = setTimeout(() => setRejectedAtMs(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejectedAtMs]);

  return {
    payee,
    isCodeRejected: rejectedAtMs !== null,
    handleCodeRead,
    dismissPayee() {
      const untilMs = clock.getElapsedTime() + RESCAN_DELAY_MS;
      dismissedRef.current = { link: payee?.link, untilMs };
      setPayee(null);
    },
  };
}
