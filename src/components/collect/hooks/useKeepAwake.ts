import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../hooks';

/** Keeps the display on while the calling component's screen is in front. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
      };
    }, [keepAwake])
  );
}
