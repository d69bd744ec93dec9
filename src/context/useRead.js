import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { useEffect, useState } from 'react';
import { useDatabases } from './StoreProvider.js';

/**
 * Reads from the databases while the screen is in front: again when the arguments or `revision`
 * change, and on coming back to it. The previous answer stays until the next arrives, a late one is
 * dropped, and a failure goes to the screen's error boundary.
 *
 * @template {(string | number)[]} Args
 * @template Value
 * @param {(databases: import('./store.js').Databases, ...args: Args) => Promise<Value>} read
 * @param {Args} args
 * @param {unknown} [revision]
 * @returns {Value | undefined} Undefined until the first answer.
 */
export function useRead(read, args, revision) {
  const databases = useDatabases();
  const isFocused = useIsFocused();
  const [answer, setAnswer] = useState(/** @type {{ value?: Value, error?: Error }} */ ({}));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    let isWanted = isFocused;
    /** @param {typeof answer} next */
    const deliver = (next) => isWanted && setAnswer((last) => (isEqual(last, next) ? last : next));
    if (isWanted) {
      read(databases, .../** @type {Args} */ (JSON.parse(argsKey))).then(
        (value) => deliver({ value }),
        (error) => deliver({ error }),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [read, databases, argsKey, revision, isFocused]);

  if (answer.error) throw answer.error;
  return answer.value;
}
