import { useContext, useEffect, useState } from 'react';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { ContentHiddenContext } from '../../ui';

/** Returns a function that resolves once the app is in the foreground and unlocked. It serves one caller at a time. */
export function useWaitUntilShown(): () => Promise<void> {
  const isLocked = useContext(ContentHiddenContext);
  const visibility = useObservable(useServices().device.visibility);
  const [waiter, setWaiter] = useState<{ resolve(): void }>();

  useEffect(() => {
    if (!isLocked && visibility === 'foreground') {
      waiter?.resolve();
    }
  }, [waiter, isLocked, visibility]);

  return () => new Promise((resolve) => setWaiter({ resolve }));
}
