import { useIsFocused } from '@react-navigation/native';
import { api } from './api.js';

/** @import { Databases, Services } from './store.js' */

/**
 * Makes a hook of a read. It reads while its screen is in front, and again after a write that
 * names one of its topics. The previous answer stays until the next arrives, and a failure goes to
 * the screen's error boundary.
 *
 * @template Arg, Value
 * @param {string} name
 * @param {(databases: Databases, arg: Arg) => Promise<Value>} read
 * @param {import('./api.js').Topic[]} topics
 * @returns {(arg: Arg) => Value | undefined} Undefined until the first answer.
 */
export function defineQuery(name, read, topics = []) {
  const endpoint = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query({
        queryFn: (/** @type {Arg} */ arg, { extra }) =>
          read(/** @type {Services} */ (extra).databases, arg).then(
            (data) => ({ data }),
            (error) => ({ error }),
          ),
        providesTags: [...topics, 'content'],
      }),
    }),
  }).endpoints[name];

  return function useQuery(arg) {
    const { data, error } = endpoint.useQuery(/** @type {any} */ (arg), {
      skip: !useIsFocused(),
      selectFromResult: answerOf,
    });
    if (error) throw error;
    return /** @type {Value | undefined} */ (data);
  };
}

/** Leaves out the flags of a read under way, which would draw the screen again for nothing. @param {any} result */
const answerOf = ({ data, error }) => ({ data, error });
