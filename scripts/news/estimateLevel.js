import _ from 'lodash';
import { LEVELS } from '../../src/core/levels.js';

/** Set so that the practice texts come out near the levels that they were written for. */
const SHARE_TO_KNOW = 0.8;

/**
 * The easiest level whose words make up most of a text. Grammar is not weighed.
 * @param {{ level: string | null, count: number }[]} vocabulary
 */
export function estimateLevel(vocabulary) {
  if (!vocabulary.length) return null;
  let missing = SHARE_TO_KNOW * _.sumBy(vocabulary, 'count');
  return (
    LEVELS.find((level) => (missing -= _.sumBy(_.filter(vocabulary, { level }), 'count')) <= 0) ??
    'N1'
  );
}
