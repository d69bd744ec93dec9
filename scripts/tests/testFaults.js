/** @import { Entry } from '../../src/core/dictionary/entry.js' */
/** @import { Question } from '../../src/core/tests/question.js' */
import _ from 'lodash';
import { LEVELS } from '../../src/core/levels.js';
import { OPTION_COUNT } from '../../src/core/tests/question.js';
import { kanjiIn } from '../../src/core/text/japanese.js';
import { toHiragana } from '../../src/core/text/kana.js';

/** @param {Entry} entry */
const formsOf = (entry) => _.map([...entry.spellings, ...entry.readings], 'text');

/** @param {Entry} entry */
const glossesOf = (entry) =>
  [..._.flatMap(entry.senses, 'glosses'), ...(entry.courseMeaning?.split('; ') ?? [])].map(
    (gloss) => gloss.toLowerCase(),
  );

/**
 * Makes a check of a drawn test against a dictionary. It goes by the text shown, as a learner does,
 * and shares no code with the build's choice of options.
 * @param {Entry[]} entries
 * @returns {(questions: Question[]) => string[]}
 */
export function faultFinder(entries) {
  const byId = _.keyBy(entries, 'id');
  const taught = _.filter(entries, 'level');
  const byMeaning = Map.groupBy(taught, ({ level, courseMeaning }) => `${level} ${courseMeaning}`);
  const byHeadword = Map.groupBy(taught, ({ level, headword }) => `${level} ${headword}`);
  const byReading = Map.groupBy(taught, ({ level, reading }) => `${level} ${reading}`);
  const bySpelling = Map.groupBy(
    entries.flatMap(({ spellings, readings }) => spellings.map(({ text }) => ({ text, readings }))),
    ({ text }) => text,
  );

  /** @param {Question} question @param {Entry} entry @param {string} option */
  function wrongOptionFault({ type, optionsIn }, entry, option) {
    if (type === 'reading') {
      const readings = _.flatMap(bySpelling.get(entry.headword), 'readings');
      return readings.some(({ text }) => toHiragana(text) === option) && 'is a reading of it too';
    }
    const words = (optionsIn === 'english' ? [byMeaning] : [byHeadword, byReading]).flatMap(
      (index) => index.get(`${entry.level} ${option}`) ?? [],
    );
    if (!words.length) return 'is of another level';
    const isFair = (/** @type {Entry} */ word) =>
      [formsOf, glossesOf].some((list) => _.intersection(list(word), list(entry)).length);
    return words.every(isFair) && 'shares a gloss, a spelling or a reading with it';
  }

  /** @param {Question} question */
  function questionFaults(question) {
    const { type, item, options, answer } = question;
    if (new Set(options).size !== OPTION_COUNT)
      return [`${options} are not four different options`];
    if (item?.kind !== 'word') return [];
    const entry = byId[item.key];
    const japanese = type === 'reading' ? [entry.reading] : [entry.headword, entry.reading];
    const right = question.optionsIn === 'english' ? [entry.courseMeaning] : japanese;
    return options.flatMap((option, place) => {
      const fault =
        place === answer
          ? !right.includes(option) && 'is marked right'
          : wrongOptionFault(question, entry, option);
      return fault ? `${entry.headword} (${type}): ${option} ${fault}` : [];
    });
  }

  return (questions) => {
    const asked = questions.map(({ item, prompt }) => item?.key ?? JSON.stringify(prompt));
    const repeats = new Set(asked).size < asked.length ? ['a test asks one thing twice'] : [];
    return [...repeats, ...questions.flatMap(questionFaults)];
  };
}

/**
 * Makes a check that the questions on words show no kanji above a level.
 * @param {{ code: number, level: string | null }[]} kanji
 * @returns {(questions: Question[], level: (typeof LEVELS)[number]) => string[]}
 */
export const hardKanjiFinder = (kanji) => (questions, level) => {
  const allowed = /** @type {unknown[]} */ (LEVELS.slice(0, LEVELS.indexOf(level) + 1));
  const known = kanji.filter((one) => allowed.includes(one.level));
  const shown = questions
    .filter(({ item }) => item?.kind === 'word')
    .flatMap(({ prompt, options }) => [prompt.word ?? '', ...options]);
  return _.difference(
    kanjiIn(shown.join('')),
    known.map(({ code }) => String.fromCodePoint(code)),
  ).map((hard) => `${hard} is above ${level}`);
};
