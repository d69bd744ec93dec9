import { pagePath } from '../platform/host';

/**
 * In a browser the place is kept after a "?", as in /kotoba/?word/1358280. The path never changes,
 * so a reload works on any file server and under any sub-path.
 */
export const hasAddressBar = pagePath !== null;

/** @param {string} place A navigation path, such as /word/1358280. */
export const addressOf = (place) =>
  place === '/' ? `${pagePath}` : `${pagePath}?${place.slice(1)}`;

/** @param {string} address */
export const placeOf = (address) => `/${address.split('?').slice(1).join('?')}`;
