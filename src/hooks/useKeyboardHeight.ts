import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import type { Unsubscribe } from '../types/observable';

function subscribeToKeyboard(onChange: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the keyboard's height above the bottom safe-area inset, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  // A floating keyboard reports a negative height.
  return Math.max(
    useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight),
    0
  );
}
