import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ isReduced: false }));

function setIsReduced(isReduced: boolean) {
  useMotionStore.setState({ isReduced });
}

/** Follows the phone's setting. Mounted once, so that readers get it on their first render. */
export function useReducedMotionListener() {
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced
    );
    return () => subscription.remove();
  }, []);
}

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}
