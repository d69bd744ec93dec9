import { FEED_TIME_LIMIT_MS, FeedError, MOST_FEED_BYTES, readFeed } from '../../core/news/feed.js';
import { download } from '../../platform/network';

/**
 * The feed's articles. The time limit covers the body too.
 * @param {string} address
 * @throws {FeedError}
 */
export async function fetchFeed(address) {
  let failure = 'The server could not be reached.';
  /** @param {string} reason */
  function giveUp(reason) {
    failure = reason;
    request.cancel();
  }
  const request = download(address, (bytes) => {
    if (bytes > MOST_FEED_BYTES) giveUp(`The server sent more than ${MOST_FEED_BYTES / 1e6} MB.`);
  });
  const timer = setTimeout(giveUp, FEED_TIME_LIMIT_MS, 'The server took too long.');
  const { status, text } = await request.reply
    .catch((cause) => Promise.reject(new FeedError(failure, { cause })))
    .finally(() => clearTimeout(timer));
  if (status !== 200) throw new FeedError(`The server answered with error ${status}.`);
  return readFeed(text);
}
