import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Calls back each time the learner comes back to the app.
 * @param {() => void} callback
 */
export function useOnReturn(callback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
