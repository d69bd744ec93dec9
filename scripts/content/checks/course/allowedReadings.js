/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
import _ from 'lodash';
import { toHiragana } from '../../../../src/core/text/kana.js';
import { deinflect } from '../../../../src/core/search/deinflect.js';
import { hasKanji } from '../../../../src/core/text/markup.js';
import {
  joinToCounter,
  numeralValue,
  readCount,
  readNumber,
} from '../../../../src/core/text/numbers.js';
import { reads } from '../../headword.js';

/** JMdict has no surnames, so the course keeps to these. */
const SURNAMES = {
  田中: 'たなか',
  山田: 'やまだ',
  佐藤: 'さとう',
  鈴木: 'すずき',
  高橋: 'たかはし',
};

const COUNT = /^([一二三四五六七八九十百千万億兆]+|何)(.*)$/;

/** びん as ひん: what a sound may have been before a compound voiced it. @param {string} kana */
export const unvoiced = (kana) =>
  kana
    .normalize('NFD')
    .replace(/(?<=^.)[゙゚]/, '')
    .normalize('NFC');

/** The text itself, and each word that it may be a form of. @param {string} text */
export const dictionaryForms = (text) => {
  const word = toHiragana(text);
  return [{ word, wordClass: '' }, ...deinflect(word)];
};

/** Both はっぽん and はちほん are said, and both じゅっぷん and じっぷん. @param {string} kana */
const evenOutCount = (kana) =>
  kana.replace(/はっ(.)/, (_all, next) => `はち${unvoiced(next)}`).replace('じっ', 'じゅっ');

/**
 * Tells whether JMdict allows a word to be read in some way: as an entry, a form of one, a number
 * with its counter, or a compound of those.
 * @param {Pick<JmdictEntry, 'spellings' | 'readings' | 'senses'>[]} entries
 * @returns {(text: string, reading: string) => boolean}
 */
export function readingJudge(entries) {
  const forms = entries.flatMap(({ spellings, readings, senses }) =>
    spellings.map(({ text }) => ({
      text: toHiragana(text),
      sounds: readings.filter((kana) => reads(kana, text)).map((kana) => toHiragana(kana.text)),
      senses,
    })),
  );
  for (const [text, sound] of Object.entries(SURNAMES)) {
    forms.push({ text, sounds: [sound], senses: [] });
  }
  const byText = Map.groupBy(forms, ({ text }) => text);

  /** The entries that the text is a form of. @param {string} text */
  const entriesFor = (text) =>
    dictionaryForms(text).flatMap(({ word, wordClass }) =>
      (byText.get(word) ?? [])
        .filter(({ senses }) => !wordClass || senses.some(({ pos }) => pos.includes(wordClass)))
        .map(({ sounds }) => ({ sounds, wordClass })),
    );

  /** @param {string} text @param {string} reading */
  function isCount(text, reading) {
    const [, numeral, counter] = text.match(COUNT) ?? [];
    if (!numeral) return false;
    const value = numeralValue(numeral);
    if (!counter) return readNumber(value) === reading;
    const sounds = hasKanji(counter) ? _.flatMap(byText.get(counter), 'sounds') : [counter];
    return sounds.some((sound) => {
      const unit = { text: counter, reading: sound };
      const count = numeral === '何' ? joinToCounter('なん', unit) : readCount(value, unit);
      return evenOutCount(count) === evenOutCount(reading);
    });
  }

  /** @param {string} text @param {string} reading */
  function isWord(text, reading) {
    if (!hasKanji(text)) return text === reading;
    const said = dictionaryForms(reading);
    return (
      entriesFor(text).some(({ sounds, wordClass }) =>
        said.some((form) => form.wordClass === wordClass && sounds.includes(form.word)),
      ) || isCount(text, reading)
    );
  }

  /** @type {(text: string, reading: string) => boolean} */
  const isAllowed = _.memoize(
    (text, reading) => {
      if (isWord(text, reading)) return true;
      // A word that JMdict holds is read as JMdict says: 大きな is never だい and きな.
      if (!hasKanji(text) || entriesFor(text).length) return false;
      // A number is never parted from its counter, whose sound it changes.
      const numeral = (hasKanji(text.slice(-1)) && text.match(COUNT)?.[1]) || '';
      return _.range(numeral.length + 1, text.length).some((cut) =>
        _.range(1, reading.length).some(
          (at) =>
            isWord(text.slice(0, cut), reading.slice(0, at)) &&
            [reading.slice(at), unvoiced(reading.slice(at))].some((rest) =>
              isAllowed(text.slice(cut), rest),
            ),
        ),
      );
    },
    (text, reading) => `${text} ${reading}`,
  );
  return (text, reading) => isAllowed(toHiragana(text), toHiragana(reading));
}
