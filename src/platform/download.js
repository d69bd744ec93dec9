/**
 * @typedef {'offline' | 'cut' | 'stalled' | 'refused' | 'wrongFile' | 'noRoom' | 'unreadable'} Trouble
 * @typedef {{ progress: number, trouble: Trouble | null }} Download
 */

/** A phone has everything in its app package, so no download ever waits. */
export const retryDownloads = () => {};
