import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { listenForKeys } from '../../platform/keys';

/**
 * Keyboard shortcuts, while the screen is in front.
 * @param {Record<string, () => void>} actions By key, such as ' ' or 'ArrowLeft'.
 */
export function useKeys(actions) {
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? listenForKeys(actions) : undefined), [actions, isFocused]);
}
