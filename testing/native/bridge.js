/** Answers a callback-style native call later, as the bridge does, with a failure as a string. */
export function answer(work, success, error) {
  Promise.resolve()
    .then(work)
    .then(success, ({ message }) => error(message));
}

/** Both systems run every statement of a batch, whether or not an earlier one failed. */
export const runBatch = (executes, run) =>
  executes.map(({ qid, sql, params }) => {
    try {
      return { qid, type: 'success', result: run(sql, params) };
    } catch ({ message }) {
      return { qid, type: 'error', result: { message } };
    }
  });

/** A row as it reaches JavaScript: a plain object, with blobs in base64. */
export const bridgedRow = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      ArrayBuffer.isView(value) ? Buffer.from(value).toString('base64') : value,
    ]),
  );

/** What a native module's rejected promise carries. */
export const rejection = (code, message) => Object.assign(new Error(message), { code });
