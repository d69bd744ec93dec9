/** @import { Name } from '../../../src/core/split/names.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Morpheme } from '../sources/readOpenJtalk.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import _ from 'lodash';
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { NAME_KIND } from '../../../src/core/split/names.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji } from '../../../src/core/text/markup.js';

/** The first that a row's classes hold. A company's name is left to its words. */
const KINDS = [
  ['人名,姓', NAME_KIND.surname],
  ['人名,名', NAME_KIND.given],
  ['地域', NAME_KIND.place],
  ['固有名詞,一般', NAME_KIND.other],
  ['人名,一般', NAME_KIND.other],
];

/** In Open JTalk's units, of which about 800 make a word e times rarer. */
const COST = { sureReading: 200, mostUncounted: 8500 };
const RAREST = 9;
/** A beginner's text has the commonest names in hiragana. */
const RAREST_IN_KANA = 4;
const LONGEST_UNCOUNTED = 3;

/** @param {Morpheme} morpheme */
export const nameKindOf = ({ classes }) => KINDS.find(([part]) => classes.includes(part))?.[1];

/**
 * The names that a text is likely to hold. Nine in ten places are hamlets that nobody writes of.
 * @param {Morpheme[]} morphemes Those with a kind. @param {WordCounts} wordCounts @param {BuildEntry[]} entries
 * @returns {Name[]}
 */
export function chooseNames(morphemes, wordCounts, entries) {
  const everyday = new Set(
    entries.filter(isEverydayWord).map(({ headword, reading }) => toHiragana(headword + reading)),
  );
  const groups = Map.groupBy(morphemes, (row) => `${nameKindOf(row)}${row.spelling}`);
  const names = [...groups].flatMap(([[kind], rows]) => {
    const [{ spelling: text, cost, reading }, rival] = _.uniqBy(_.sortBy(rows, 'cost'), 'reading');
    const counted = wordCounts.get(text);
    const isPerson = kind === NAME_KIND.surname || kind === NAME_KIND.given;
    const isLikely = isPerson || (cost < COST.mostUncounted && text.length <= LONGEST_UNCOUNTED);
    if (!counted && !(isLikely && hasKanji(text))) return [];
    // 東京 has an entry, and 新宿 need not be both a place and some other name.
    const isKnown =
      everyday.has(toHiragana(text + reading)) ||
      (kind === NAME_KIND.other && groups.has(NAME_KIND.place + text));
    if (!isPerson && isKnown) return [];
    // The count of 光 is that of the light, and says nothing of the name.
    const count = counted?.pos.includes('固有名詞') ? counted.count : 0;
    const rarity = _.clamp(Math.round(RAREST - Math.log(count + 1)), 0, RAREST);
    const isSure = hasKanji(text) && (!rival || rival.cost - cost >= COST.sureReading);
    return { text, kind, rarity, reading: isSure ? toHiragana(reading) : null };
  });
  const inKana = names
    .filter(({ kind }) => kind === NAME_KIND.surname || kind === NAME_KIND.given)
    .flatMap(({ reading, kind, rarity }) =>
      reading && rarity <= RAREST_IN_KANA ? { text: reading, kind, rarity, reading: null } : [],
    );
  return _.uniqBy(_.sortBy([...names, ...inKana], 'rarity'), ({ kind, text }) => kind + text);
}
