import { useIsFocused } from '@react-navigation/native';
import { api } from './api.js';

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
 * @param {{ isKept?: boolean }} [options] A kept answer outlasts its screen, until such a write.
 * @returns {((arg: Arg) => Value | undefined) & { readAhead: (arg: Arg) => Thunk<unknown> }}
 *   The hook gives undefined until the first answer. `readAhead` is of use only to a kept query.
 */
export function defineQuery(name, read, topics = [], { isKept = false } = {}) {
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
        keepUnusedDataFor: isKept ? Infinity : 0,
      }),
    }),
  }).endpoints[name];

  /** @param {Arg} arg */
  function useQuery(arg) {
    const { data, error } = endpoint.useQuery(/** @type {any} */ (arg), {
      skip: !useIsFocused(),
      selectFromResult: answerOf,
    });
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

/** Leaves out the flags of a read under way, which would draw the screen again for nothing. @param {any} result */
const answerOf = ({ data, error }) => ({ data, error });
