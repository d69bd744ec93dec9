import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { api } from './api.js';
import { useAppDispatch, useAppSelector } from './storeHooks.js';

/** @import { Databases, Services, Thunk } from './store.js' */

/**
 * Makes a hook of a read. It reads while its screen is in front, and again after a write that
 * names one of its topics. The previous answer stays until the next arrives, and a failure goes to
 * the screen's error boundary.
 *
 * @template Arg, Value
 * @param {string} name
 * @param {(databases: Databases, arg: Arg) => Promise<Value>} read
 * @param {import('./api.js').Topic[]} topics
 * @param {{ keptSeconds?: number }} [options] How long an answer outlasts its screen, unless such a write comes.
 * @returns {((arg: Arg) => Value | undefined) & { readAhead: (arg: Arg) => Thunk<unknown> }}
 *   The hook gives undefined until the first answer. `readAhead` is of use only to a kept query.
 */
export function defineQuery(name, read, topics = [], { keptSeconds = 0 } = {}) {
  const endpoint = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query({
        queryFn: (/** @type {Arg} */ arg, { extra }) =>
          read(/** @type {Services} */ (extra).databases, arg).then(
            // Immer would otherwise walk all of it, to freeze each part.
            (data) => ({ data: Object.freeze(data) }),
            (error) => ({ error }),
          ),
        providesTags: [...topics, 'content'],
        // SQLite is the cache. An answer that no screen shows could go stale as the day turns.
        keepUnusedDataFor: keptSeconds,
      }),
    }),
  }).endpoints[name];

  /**
   * The library's own hook would draw a screen again just as the next one opens over it.
   * @param {Arg} arg
   */
  function useQuery(arg) {
    const dispatch = useAppDispatch();
    const asText = JSON.stringify({ arg });
    const asked = useMemo(() => JSON.parse(asText).arg, [asText]);
    useFocusEffect(
      useCallback(() => dispatch(endpoint.initiate(asked)).unsubscribe, [dispatch, asked]),
    );
    const select = useMemo(() => endpoint.select(asked), [asked]);
    const { data, error } = useAppSelector(select, bringsNothingNew);
    if (error) throw error;
    return /** @type {Value | undefined} */ (data);
  }

  /** @param {any} arg @returns {Thunk<unknown>} */
  const readAhead =
    (arg) =>
    async (_dispatch, _getState, { dispatchOutOfTurn }) =>
      dispatchOutOfTurn(endpoint.initiate(arg, { subscribe: false }));
  return Object.assign(useQuery, { readAhead });
}

/**
 * A read under way, or an answer that was dropped, leaves the screen with what it has.
 * @param {{ data?: unknown }} last @param {{ data?: unknown, error?: unknown }} next
 */
const bringsNothingNew = (last, { data, error }) =>
  !error && (data === undefined || data === last.data);
