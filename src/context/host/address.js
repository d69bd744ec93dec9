import { pagePath } from '../../platform/host';
import { keepForReload, keptBeforeReload } from '../../platform/reload';

/**
 * In a browser the place is kept after a "?", as in /kotoba/?word/1358280. The path never changes,
 * so a reload works on any file server and under any sub-path.
 */
export const hasAddressBar = pagePath !== null;

/** @param {string} place A navigation path, such as /word/1358280. */
export const addressOf = (place) =>
  place === '/' ? `${pagePath}` : `${pagePath}?${place.slice(1)}`;

/**
 * Sites add their own parameters to a shared link, and some encode what was there:
 * ?word%2F1358280=&fbclid=x.
 * @param {string} address
 */
export function placeOf(address) {
  const [, query = '', ...params] = address.split('?');
  const path = query.split('&').find((part) => !/=./.test(part)) ?? '';
  return [`/${path.replace(/=$/, '').replace(/%2F/gi, '/')}`, ...params].join('?');
}

/** An address names only the screen in front, so the screens behind it are kept beside it. */
export const keepTrail = keepForReload;
export const trailBeforeReload =
  /** @type {import('@react-navigation/native').InitialState | undefined} */ (keptBeforeReload);
