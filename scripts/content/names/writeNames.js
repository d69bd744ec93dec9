/** @import { Name } from '../../../src/core/names/nameList.js' */
import _ from 'lodash';
import { encodeNames, readingsOf } from '../../../src/core/names/nameList.js';
import { fold } from '../../../src/core/search/fold.js';
import { nameKey } from '../../../src/core/search/indexKeys.js';
import { shortenVowels } from '../../../src/core/search/vowelLength.js';
import { isHiragana } from '../../../src/core/text/kana.js';
import { chooseNames } from './chooseNames.js';

/** こうじ has over fifty spellings. */
const MOST_SPELLINGS = 4;

/** A spelling is taken to be this many times rarer with each later reading. */
const RARER_BY_READING = 10;

/** A spelling that is so many times rarer than the usual one is not worth a line. */
const FAR_RARER = 300;

/** Kana are listed only where they are the usual way to write it. @template {{ name: Name, count: number }} T @param {T[]} alike The commonest first. */
const usualSpellings = (alike) =>
  alike
    .filter(({ name }, at) => at === 0 || !isHiragana(fold(name.text)))
    .filter(({ count }) => count * FAR_RARER > alike[0].count)
    .slice(0, MOST_SPELLINGS);

/**
 * The lists of names, by spelling and by sound.
 * @param {(Name & { count: number })[]} names
 * @returns {[listedAs: string, names: Name[]][]}
 */
export function nameLists(names) {
  const said = names.flatMap((name) =>
    readingsOf(name).map((reading, at) => ({
      name,
      reading,
      count: (name.count + 1) / RARER_BY_READING ** at,
    })),
  );
  const bySound = Map.groupBy(_.orderBy(said, 'count', 'desc'), ({ reading }) =>
    shortenVowels(reading),
  );
  const inKanji = names.filter(({ text }) => !isHiragana(fold(text)));
  return [
    ...Map.groupBy(inKanji, ({ text }) => fold(text)),
    ...[...bySound].map(([sound, all]) => {
      const byReading = [...Map.groupBy(all, ({ reading }) => reading).values()];
      const kept = byReading.flatMap(usualSpellings);
      const listed = _.intersection(all, kept).map(({ name: { text, uses }, reading }) => ({
        text,
        uses: uses
          .filter(({ readings }) => readings.includes(reading))
          .map(({ kind }) => ({ kind, readings: [reading] })),
      }));
      return /** @type {[string, Name[]]} */ ([sound, listed]);
    }),
  ];
}

/** Adds names to the search index, so that a search reads them with its other lists. @type {import('../writers/writeTable.js').Writer} */
export function writeNames(db, { openJtalk, wordCounts }) {
  const insert = db.prepare('INSERT INTO posting VALUES (?, ?)');
  for (const [text, names] of nameLists(chooseNames(openJtalk().morphemes(), wordCounts))) {
    insert.run(nameKey(text), encodeNames(names, text));
  }
}
