import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { api } from './api.js';

/** @import { Databases, Services } from './store.js' */

/**
 * Makes a hook of a read. It reads while its screen is in front, and again after a write that
 * names one of its topics. A failure goes to the screen's error boundary.
 *
 * @template Arg, Answer
 * @param {string} name
 * @param {(databases: Databases, arg: Arg) => Promise<Answer>} read
 * @param {import('./api.js').Topic[]} topics
 * @param {{ showsLast?: boolean }} [options] Whether the answer to the last argument stays until the
 *   next one arrives, as a list of results does while the learner types.
 * @returns {(arg: Arg) => Answer | undefined} Undefined until there is an answer.
 */
export function defineQuery(name, read, topics = [], { showsLast = false } = {}) {
  const { useQuery } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query({
        queryFn: (/** @type {Arg} */ arg, { extra }) =>
          read(/** @type {Services} */ (extra).databases, arg).then(
            // Immer would otherwise walk all of it, to freeze each part.
            (answer) => ({ data: Object.freeze({ arg, answer }) }),
            (error) => ({ error }),
          ),
        providesTags: [...topics, 'content'],
      }),
    }),
  }).endpoints[name];

  return function useAnswer(arg) {
    // A covered screen has no `currentData`, and would lose its place if it were emptied.
    const { data, error } = useQuery(/** @type {any} */ (arg), { skip: !useIsFocused() });
    if (error) throw error;
    return showsLast || isEqual(data?.arg, arg) ? data?.answer : undefined;
  };
}
