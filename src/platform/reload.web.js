const RELOAD_KEY = 'beforeReload';

/** @type {unknown} */
let kept;

/** @param {unknown} value */
export function keepForReload(value) {
  kept = value;
}

/** What was kept when this same address was last left, in this tab. */
function readKept() {
  try {
    const { address, value } = JSON.parse(sessionStorage.getItem(RELOAD_KEY) ?? '{}');
    return address === location.href ? value : undefined;
  } catch {
    // Storage is blocked, which the launch will report.
    return undefined;
  }
}

export const keptBeforeReload = /** @type {unknown} */ (kept = readKept());

addEventListener('pagehide', () => {
  sessionStorage.setItem(RELOAD_KEY, JSON.stringify({ address: location.href, value: kept }));
});
