/**
 * Calls back with whether the browser has a connection, now and after each change.
 * @param {(isOnline: boolean) => void} listener
 * @returns {() => void} Stops it.
 */
export function watchConnection(listener) {
  const watch = new AbortController();
  const tell = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, tell, watch);
  tell();
  return () => watch.abort();
}

/**
 * Starts a GET that is never answered from the browser's cache unchecked.
 * @param {string} url
 * @param {(bytes: number) => void} onProgress With all that has arrived so far.
 */
export function download(url, onProgress) {
  const request = new AbortController();
  let bytes = 0;
  const counter = new TransformStream({
    transform(chunk, stream) {
      onProgress((bytes += chunk.length));
      stream.enqueue(chunk);
    },
  });
  const reply = fetch(url, {
    signal: request.signal,
    cache: 'no-cache',
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
  }).then(async ({ status, body }) => ({
    status,
    text: await new Response(body?.pipeThrough(counter)).text(),
  }));
  return { reply, cancel: () => request.abort() };
}
