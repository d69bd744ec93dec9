import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { api } from './api.js';
import { useAppSelector } from './storeHooks.js';

/**
 * @import { Databases, Services, Thunk } from './store.js'
 * @typedef {ReturnType<typeof import('./store.js').createAppStore>} AppStore
 */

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
    const store = /** @type {AppStore} */ (useStore());
    const asText = JSON.stringify({ arg });
    const asked = useMemo(() => JSON.parse(asText).arg, [asText]);
    const select = useMemo(() => endpoint.select(asked), [asked]);
    const [failure, setFailure] = useState(/** @type {unknown} */ (null));
    useFocusEffect(
      useCallback(() => {
        const stored = () => select(store.getState());
        // A failure from before, or while the screen is covered, is not this screen's.
        const reading = store.dispatch(
          endpoint.initiate(asked, { forceRefetch: stored().isError }),
        );
        const stopListening = store.subscribe(() => stored().isError && setFailure(stored().error));
        return () => {
          stopListening();
          reading.unsubscribe();
        };
      }, [store, asked, select]),
    );
    const data = useAppSelector((state) => select(state).data, isNothingNew);
    if (failure) throw failure;
    return /** @type {Value | undefined} */ (data);
  }

  /** @param {any} arg @returns {Thunk<unknown>} */
  const readAhead =
    (arg) =>
    async (_dispatch, _getState, { dispatchOutOfTurn }) =>
      dispatchOutOfTurn(endpoint.initiate(arg, { subscribe: false }));
  return Object.assign(useQuery, { readAhead });
}

/** A read under way, or a dropped answer, leaves the screen with what it has. @param {unknown} last @param {unknown} next */
const isNothingNew = (last, next) => next === undefined || next === last;
