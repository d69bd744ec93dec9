import { DownloadError } from './contentDownload.web.js';
import { logError } from './log.js';

/** @import { Download } from './download.js' */

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
/** Time for the first screens to fetch their parts of the font. */
const HEAD_START_MS = 3000;

/** @type {Set<(value?: unknown) => void>} */
const paused = new Set();

/** Ends the pause of every download that has failed. */
export function retryDownloads() {
  for (const resume of paused) resume();
  paused.clear();
}
addEventListener('online', retryDownloads);

/** Starts the clock for `lineIsFree`, once the app has what it needs to open. */
export let freeTheLine = () => {};

/** What can wait is fetched after this, so that it does not slow a first visit. */
export const lineIsFree = new Promise((resolve) => {
  freeTheLine = () => void setTimeout(resolve, HEAD_START_MS);
});

/**
 * Repeats a download until it succeeds, with growing pauses. Any other failure is passed on.
 * @template Result
 * @param {(onProgress: (fraction: number) => void) => Promise<Result>} attempt
 * @param {(download: Download) => void} report At each new percent, and at each failure.
 * @returns {Promise<Result>}
 */
export async function keepTrying(attempt, report) {
  let percent = 0;
  let pause = FIRST_PAUSE_MS;
  /** A trouble is over only when the download gets further than before. @param {number} fraction */
  function onProgress(fraction) {
    if (Math.floor(100 * fraction) <= percent) return;
    percent = Math.floor(100 * fraction);
    pause = FIRST_PAUSE_MS;
    report({ progress: percent / 100, trouble: null });
  }

  for (;;) {
    try {
      return await attempt(onProgress);
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      logError('downloading', error);
      report({ progress: percent / 100, trouble: error.trouble });
      await new Promise((resume) => {
        paused.add(resume);
        // Without room, each try would spend the learner's data for nothing.
        if (error.trouble !== 'noRoom') setTimeout(resume, pause);
      });
      pause = Math.min(2 * pause, LONGEST_PAUSE_MS);
    }
  }
}
