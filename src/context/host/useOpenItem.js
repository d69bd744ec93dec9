import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { KINDS } from '../../core/kinds.js';

/** Opens an item's own screen on top of the present one, with any further params. */
export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback(
    (/** @type {import('../../core/item.js').Item} */ { kind, key }, params = {}) => {
      const screen = KINDS[kind].screenOf?.(key);
      if (screen) navigation.dispatch(StackActions.push(screen[0], { ...screen[1], ...params }));
    },
    [navigation],
  );
}
