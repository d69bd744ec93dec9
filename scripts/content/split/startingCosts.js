/** @import { BuildEntry } from '../mergeEntries.js' */
import _ from 'lodash';
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { spellingFeature, wordKey } from '../../../src/core/split/features.js';
import { readingsOf } from '../../../src/core/split/matches.js';
import { toHiragana } from '../../../src/core/text/kana.js';

/** Open JTalk's costs were trained on newspapers, so they count for about half. */
const UNITS_IN_A_COST = 1500;
const MOST = 3;

/**
 * Which reading of a spelling Open JTalk finds likelier. Our sentences hold only some of these words.
 * @param {BuildEntry[]} entries
 * @param {Map<string, number>} trained The least cost of each "spelling reading", in hiragana.
 * @returns {Map<number, number>} By feature.
 */
export function startingCosts(entries, trained) {
  const uses = entries.flatMap((entry) =>
    entry.spellings.map(({ text }) => ({ entry, term: toHiragana(text) })),
  );

  const weights = new Map();
  for (const [term, alike] of Map.groupBy(uses, ({ term }) => term)) {
    const options = alike.flatMap(({ entry }) =>
      readingsOf(entry, term).map((reading) => {
        return { entry, reading, cost: trained.get(`${term} ${reading}`) ?? Infinity };
      }),
    );
    const least = _.min(_.map(options, 'cost')) ?? Infinity;
    if (least === Infinity) continue;
    for (const { entry, reading, cost } of options) {
      const extra = Math.min((cost - least) / UNITS_IN_A_COST, MOST);
      // A later reading of a rare word never wins as it is.
      const mayWin = isEverydayWord(entry) || reading === toHiragana(entry.reading);
      if (extra && mayWin) weights.set(spellingFeature(wordKey(entry.id, reading), term), extra);
    }
  }
  return weights;
}
