const MOST_KEPT = 20;

/** @type {string[]} */
const entries = [];

/**
 * Notes an error that was caught. The log stays in memory and on the console: nothing is sent.
 * @param {string} doing Such as "saving a change".
 * @param {unknown} error
 */
export function logError(doing, error) {
  console.warn(`Error while ${doing}:`, error);
  const { stack = '' } = error instanceof Error ? error : {};
  const cause = stack.includes(String(error)) ? stack : `${error}\n${stack}`.trim();
  entries.unshift(`${new Date().toISOString()} while ${doing}: ${cause}`);
  entries.splice(MOST_KEPT);
}

/** The latest first. */
export const loggedErrors = () => entries.join('\n\n');
