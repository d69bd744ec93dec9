/** The native side of AsyncStorage: a map, answered through callbacks as on a phone. */
export const keyValueStore = {
  values: new Map(),
  failReads: false,
  failWrites: false,

  reset() {
    Object.assign(keyValueStore, { values: new Map(), failReads: false, failWrites: false });
  },
};

const FAULT = [{ message: 'database or disk is full' }];

export const asyncStorageModule = {
  multiGet(keys, callback) {
    if (keyValueStore.failReads) callback(FAULT);
    else
      callback(
        null,
        keys.map((key) => [key, keyValueStore.values.get(key) ?? null]),
      );
  },
  multiSet(pairs, callback) {
    if (keyValueStore.failWrites) return callback(FAULT);
    for (const [key, value] of pairs) keyValueStore.values.set(key, value);
    return callback();
  },
};
