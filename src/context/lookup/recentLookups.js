/** @import { Item } from '../../core/item.js' */
import { getFocusedRouteNameFromRoute, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { getSubjects } from '../../data/content/subjects.js';
import { deleteLookups, getRecentLookups, saveLookup } from '../../data/learner/recentLookups.js';
import { logError } from '../../platform/log.js';
import { api } from '../store/api.js';
import { defineQuery } from '../store/defineQuery.js';
import { inTurn } from '../store/inTurn.js';
import { saveChange } from '../store/saveChange.js';
import { useAppDispatch } from '../store/storeHooks.js';

export const useRecentLookups = defineQuery(
  'recentLookups',
  async ({ content, learner }) => getSubjects(content, await getRecentLookups(learner)),
  ['lookups'],
);

export const clearLookups = () =>
  saveChange(['lookups'], (_dispatch, _getState, { databases }) =>
    deleteLookups(databases.learner),
  );

/** Not a `saveChange`: the learner asked for a page and has it, so a full disk is no news here. @param {Item} item */
const noteLookup = (item) =>
  inTurn((dispatch, _getState, { databases }) =>
    saveLookup(databases.learner, item, Date.now()).then(
      () => void dispatch(api.util.invalidateTags(['lookups'])),
      (error) => logError('noting a lookup', error),
    ),
  );

/**
 * Notes the item of a screen that was opened straight from the Dictionary tab.
 * @param {Item | null | undefined} item Given once the dictionary has found it.
 */
export function useNoteLookup(item) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const { kind, key } = item ?? {};
  useEffect(() => {
    const [tabs, first] = navigation.getState()?.routes ?? [];
    if (!kind || !key || first?.key !== route.key) return;
    if (getFocusedRouteNameFromRoute(tabs) === 'Dictionary') dispatch(noteLookup({ kind, key }));
  }, [kind, key, navigation, route.key, dispatch]);
}
