import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { createAppLock } from '../../services/lock/appLock';
import { ContentHiddenContext } from '../ui';
import { LockScreen } from './components/LockScreen';
import { AppLockContext } from './hooks/useAppLock';

interface LockGateProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock, and from then on only hides them, so their state survives. */
export function LockGate({ children }: LockGateProps) {
  const services = useServices();
  const [lock] = useState(() => createAppLock(services));
  const status = useObservable(lock);
  const isHidden = status !== 'unlocked';
  const [isContentMounted, setIsContentMounted] = useState(!isHidden);
  if (!isHidden && !isContentMounted) {
    setIsContentMounted(true);
  }

  useEffect(() => lock.startMonitoring(), [lock]);

  useEffect(() => {
    if (status !== 'unlocked') {
      Keyboard.dismiss();
    }
  }, [status]);

  // On Android `display: 'none'` makes the view INVISIBLE and leaves it attached. It must
  // not be collapsable: a reparented native stack destroys its screens' fragments.
  return (
    <AppLockContext value={lock}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <ContentHiddenContext value={isHidden}>
          {isContentMounted && children}
        </ContentHiddenContext>
      </View>
      {status === 'locked' && <LockScreen />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
