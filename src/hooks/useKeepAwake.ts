import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while `isEnabled` is true and the calling screen has focus. */
export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices();
  useFocusEffect(
    useCallback(() => {
      function setKeptAwake(isKeptAwake: boolean): void {
        device.display
          .setKeptAwake(isKeptAwake)
          .catch((error) => device.logError('display.setKeptAwake', error));
      }
      setKeptAwake(isEnabled);
      return () => setKeptAwake(false);
    }, [device, isEnabled])
  );
}
