/**
 * @typedef {object} KindFacts
 * @property {string} one What one item is called.
 * @property {string} several
 * @property {string} heading Its name in a filter.
 * @property {string | null} lessonType The type of the lessons that teach it.
 * @property {boolean} hasCards
 * @property {((key: string) => [route: string, params: object]) | null} screenOf
 */

/**
 * Every kind of item. Lessons, the deck's filter, links and backups all follow this table. The
 * names are stored, so they never change.
 * @satisfies {Record<string, KindFacts>}
 */
export const KINDS = /** @type {const} */ ({
  word: {
    one: 'word',
    several: 'words',
    heading: 'Words',
    lessonType: 'vocab',
    hasCards: true,
    screenOf: (key) => ['Word', { id: Number(key) }],
  },
  phrase: {
    one: 'phrase',
    several: 'phrases',
    heading: 'Phrases',
    lessonType: 'phrases',
    hasCards: true,
    screenOf: (key) => ['Phrase', { id: key }],
  },
  kanji: {
    one: 'kanji',
    several: 'kanji',
    heading: 'Kanji',
    lessonType: 'kanji',
    hasCards: true,
    screenOf: (key) => ['Kanji', { character: key }],
  },
  grammar: {
    one: 'grammar point',
    several: 'grammar points',
    heading: 'Grammar',
    lessonType: 'grammar',
    hasCards: true,
    screenOf: (key) => ['Grammar', { id: key }],
  },
  kana: {
    one: 'kana',
    several: 'kana',
    heading: 'Kana',
    lessonType: 'kana',
    hasCards: false,
    screenOf: null,
  },
  // A form of some class of words, by which the conjugation drill counts its answers.
  form: {
    one: 'form',
    several: 'forms',
    heading: 'Forms',
    lessonType: null,
    hasCards: false,
    screenOf: null,
  },
  // An exam's passage or question, by which practice counts how often it was asked.
  question: {
    one: 'question',
    several: 'questions',
    heading: 'Questions',
    lessonType: null,
    hasCards: false,
    screenOf: null,
  },
  own: {
    one: 'card',
    several: 'cards',
    heading: 'My own',
    lessonType: null,
    hasCards: true,
    screenOf: null,
  },
});

/**
 * @typedef {keyof typeof KINDS} Kind
 * @typedef {NonNullable<(typeof KINDS)[Kind]['lessonType']>} LessonType
 */

export const KIND_NAMES = /** @type {Kind[]} */ (Object.keys(KINDS));

export const CARD_KINDS = KIND_NAMES.filter((kind) => KINDS[kind].hasCards);

/** @param {LessonType} type */
export const kindTaughtBy = (type) =>
  /** @type {Kind} */ (KIND_NAMES.find((kind) => KINDS[kind].lessonType === type));
