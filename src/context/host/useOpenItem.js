import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** @import { Item } from '../../core/item.js' */

/** The screen of each kind of item that has one. @type {Partial<Record<Item['kind'], (key: string) => [string, object]>>} */
const SCREENS = {
  word: (key) => ['Word', { id: Number(key) }],
  kanji: (key) => ['Kanji', { character: key }],
  phrase: (key) => ['Phrase', { id: key }],
};

/** Opens an item's own screen on top of the present one. */
export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback(
    (/** @type {Item} */ { kind, key }) => {
      const screen = SCREENS[kind]?.(key);
      if (screen) navigation.dispatch(StackActions.push(...screen));
    },
    [navigation],
  );
}
