import { useRef, useState } from 'react';

/** Ignores presses while the promise returned by `onPress` is pending. */
export function usePressLock(onPress: () => unknown) {
  // State alone would let a second tap through before the next render.
  const isPending = useRef(false);
  const [isLocked, setIsLocked] = useState(false);

  function setLock(value: boolean) {
    isPending.current = value;
    setIsLocked(value);
  }

  function handlePress() {
    if (isPending.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      setLock(true);
      void result.finally(() => setLock(false));
    }
  }

  return { isLocked, handlePress };
}
