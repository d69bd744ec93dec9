/** @import { StoredReading } from '../../../src/data/content/kanji.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { KanjidicEntry } from '../sources/readKanjidic.js' */
/** @import { Page } from './writtenPages.js' */
import _ from 'lodash';
import { isUsualForm } from '../../../src/core/dictionary/entry.js';
import { isOnReading } from '../../../src/core/kanji/kanji.js';
import { isMild } from '../examples/isMild.js';
import { wordsByKanji } from './kanjiLevels.js';
import { plainMeanings, withoutRemarks } from './plainMeanings.js';
import { readingFinder } from './readingsIn.js';
import { harshMeaningTest, isFitWord } from './words.js';
import { EXAMPLE_WORDS, namedPart } from './writtenPages.js';

const MOST_READINGS_OF_A_KIND = 3;

/** In kanji, even if it is usually written in kana. @param {BuildEntry} entry */
const spellingOf = ({ headword, reading, spellings }) =>
  headword === reading ? (spellings.find(isUsualForm)?.text ?? '') : headword;

/** @param {string} text A reading. @param {BuildEntry} entry @returns {StoredReading} */
const shownBy = (text, entry) => [
  text,
  entry.id,
  spellingOf(entry),
  entry.reading,
  entry.courseMeaning ?? withoutRemarks(entry.senses[0].glosses[0]),
];

/**
 * Makes a function that puts a page together from the sources, for a kanji that has no written one.
 * It shows only words that are in use, and parts only where the table names them all.
 * @param {Pick<LoadedContent, 'course' | 'characters' | 'entries'> & { freqRanks: Map<number, number> }} content
 * @returns {(kanji: KanjidicEntry) => Page}
 */
export function otherPages({ course, characters, entries, freqRanks }) {
  const readingsIn = readingFinder(characters.kanji);
  const isHarshMeaning = harshMeaningTest(entries);
  const spelt = wordsByKanji(entries, spellingOf);

  /** The readings that its words have come first, each with one of them. @param {KanjidicEntry} kanji @param {BuildEntry[]} words */
  function readingsOf({ character, on, kun }, words) {
    const uses = words.flatMap((entry) =>
      readingsIn(spellingOf(entry), entry.reading)
        .filter((use) => use.character === character)
        .map((use) => ({ ...use, entry })),
    );
    /** @type {StoredReading[]} */
    const all = [
      ..._.sortBy(uses, ({ isPlain }) => !isPlain).map(({ reading, entry }) =>
        shownBy(reading, entry),
      ),
      ...[...on, ...kun].map((text) => /** @type {StoredReading} */ ([text])),
    ];
    // う.まれる and うま.れる are one.
    const distinct = _.uniqBy(all, ([text]) => text.replace('.', ''));
    return _.partition(distinct, ([text]) => isOnReading(text)).flatMap((some) =>
      some.slice(0, MOST_READINGS_OF_A_KIND),
    );
  }

  /** @param {KanjidicEntry} kanji @param {BuildEntry[]} words */
  function meaningsOf({ character, meanings }, words) {
    const glossesOf = (/** @type {BuildEntry} */ { senses }) => senses[0].glosses;
    const alone = words.filter((entry) => spellingOf(entry) === character);
    const plain = plainMeanings(_.reject(meanings, isHarshMeaning), words.flatMap(glossesOf));
    const name = course.kanji.parts.get(character)?.name;
    // A radical's other meanings are mostly nicknames for its shape.
    if (name && meanings.some((meaning) => /\bradical\b/.test(meaning)))
      return [`${name} (as a part)`];
    return plain.length
      ? plain
      : plainMeanings(
          alone.map((entry) => glossesOf(entry)[0]),
          [],
        ).slice(0, 1);
  }

  /** @param {string} character */
  function partsOf(character) {
    const { parts = [], isAllParts } = characters.drawings.get(character) ?? {};
    const named = parts.flatMap(({ shape }) => namedPart(shape, course.kanji));
    return isAllParts && named.length === parts.length && named.length > 1 ? named : [];
  }

  return (kanji) => {
    const { character } = kanji;
    const fit = (spelt.get(character) ?? []).filter(isFitWord);
    // The words of a harsh kanji are seldom much milder, whatever their tags say.
    const isHarsh = !isMild({ text: character, translation: kanji.meanings.join('; ') });
    const words = _.sortBy(
      fit.filter(({ common, tatoebaCount }) => !isHarsh && (common || tatoebaCount > 0)),
      ({ id }) => freqRanks.get(id),
    );
    const readings = readingsOf(kanji, words);
    const further = words.filter(
      ({ id, headword }) =>
        headword.includes(character) && !readings.some(([, shown]) => shown === id),
    );
    return {
      meanings: meaningsOf(kanji, fit),
      details: {
        readings,
        parts: partsOf(character),
        words: _.map(further, 'id').slice(0, EXAMPLE_WORDS),
      },
    };
  };
}
