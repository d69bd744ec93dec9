/** @import { Name, NameUse } from '../../../src/core/names/nameList.js' */
/** @import { Morpheme } from '../sources/readOpenJtalk.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import _ from 'lodash';
import { isHiragana, toHiragana } from '../../../src/core/text/kana.js';

/** @typedef {{ kind: NameUse['kind'], reading: string, cost: number, isTrained: boolean }} Row */

/** Each kind's class in Open JTalk and in TUBELEX. @type {[NameUse['kind'], string, string][]} */
const CLASSES = [
  ['surname', '固有名詞,人名,姓', '人名-姓'],
  ['given name', '固有名詞,人名,名', '人名-名'],
  ['place', '固有名詞,地域', '地名'],
];

/** A row that costs more was never met in Open JTalk's training, and is mostly from a list of post codes. */
const MOST_COST_IF_MET = 8000;

/** How often a name must be said in the subtitles. One in kana needs no reading, so it must be well known. */
const LEAST_COUNT = { kanji: 1, kana: 30 };

const MOST_READINGS = { surname: 3, 'given name': 4, place: 2 };

/** @param {Iterable<Morpheme>} morphemes @param {WordCounts} wordCounts */
function rowsBySpelling(morphemes, wordCounts) {
  /** @type {Map<string, Row[]>} */
  const rows = new Map();
  for (const { spelling, classes, cost, isTrained, ...morpheme } of morphemes) {
    // Open JTalk files some stations and mountains among its other proper nouns: 御徒町.
    const isPlace =
      classes.endsWith('固有名詞,一般') && wordCounts.get(spelling)?.pos.includes('地名');
    const kind = isPlace ? 'place' : CLASSES.find(([, ours]) => classes.includes(ours))?.[0];
    const reading = kind && toHiragana(morpheme.reading);
    if (!kind || !reading || !isHiragana(reading)) continue;
    if (!/^[ぁ-ゖァ-ヶー々\p{Script=Han}]+$/u.test(spelling)) continue;
    rows.set(spelling, [...(rows.get(spelling) ?? []), { kind, reading, cost, isTrained }]);
  }
  return rows;
}

/**
 * A spelling's likeliest use, and those others that a learner may meet. Nearly every surname is also
 * some hamlet, and 新宿 is four of them, each with its own reading.
 * @param {Row[]} rows
 * @param {string} pos What TUBELEX says that it mostly is.
 * @returns {NameUse[]}
 */
function usesOf(rows, pos) {
  const usual = CLASSES.find(([, , theirs]) => pos.includes(theirs))?.[0];
  const sorted = _.sortBy(rows, [({ kind }) => kind !== usual, (row) => !row.isTrained, 'cost']);
  const isMet = (/** @type {Row} */ row) => row.isTrained && row.cost < MOST_COST_IF_MET;
  return [...Map.groupBy(sorted, ({ kind }) => kind)]
    .filter(([kind, [best]], at) => at === 0 || kind === 'surname' || isMet(best))
    .map(([kind, ofKind]) => {
      const likely = ofKind.filter((row, at) => at === 0 || kind !== 'place' || isMet(row));
      return { kind, readings: _.uniq(_.map(likely, 'reading')).slice(0, MOST_READINGS[kind]) };
    });
}

/**
 * The names that are said in the subtitles or were met in Open JTalk's training, and all of its
 * surnames in kanji.
 * @param {Iterable<Morpheme>} morphemes
 * @param {WordCounts} wordCounts
 * @returns {(Name & { count: number })[]} `count` is how often it is said as a name.
 */
export function chooseNames(morphemes, wordCounts) {
  return [...rowsBySpelling(morphemes, wordCounts)].flatMap(([text, rows]) => {
    const { count: said = 0, pos = '' } = wordCounts.get(text) ?? {};
    const count = pos.includes('固有名詞') ? said : 0;
    const isKnown = isHiragana(toHiragana(text))
      ? count >= LEAST_COUNT.kana && text.length > 1
      : count >= LEAST_COUNT.kanji ||
        rows.some(
          ({ kind, cost, isTrained }) =>
            isTrained && (kind === 'surname' || cost < MOST_COST_IF_MET),
        );
    return isKnown ? [{ text, uses: usesOf(rows, pos), count }] : [];
  });
}
