import { trackName } from '../lessons/tracks.js';
import { isHeard } from './questionTypes.js';

/**
 * @import { Track } from '../lessons/tracks.js'
 * @import { Skill, TypeName } from './questionTypes.js'
 *
 * What is sat in one go, with the count of each type in the order that it is asked.
 * @typedef {{ id: string, name: string, minutes: number, counts: Partial<Record<TypeName, number>> }} Section
 *
 * What the real result scores apart, with its least scaled score if it has one.
 * @typedef {{ name: string, skills: Skill[], least?: number, outOf?: number }} Score
 *
 * @typedef {object} Blueprint
 * @property {Section[]} sections
 * @property {Score[]} scores
 * @property {number} passMark
 * @property {number} outOf
 * @property {Partial<Record<TypeName, number>>} lengths Of one passage or script, in characters.
 * @property {number} pace Of the voice, as a multiple of the learner's own speed.
 * @property {number} plays How often a recording may be heard.
 * @property {boolean} [hasOneClock] The sections share their minutes.
 */

export const PAPERS = [1, 2, 3];
/** Stands for a track's pool of practice questions, where a paper's number would. */
export const POOL = 0;

/** @param {string} id @param {string} name */
const sectionOf =
  (id, name) =>
  /** @param {number} minutes @param {Section['counts']} counts @returns {Section} */
  (minutes, counts) => ({ id, name, minutes, counts });

const vocabulary = sectionOf('vocabulary', 'Vocabulary');
const grammarAndReading = sectionOf('reading', 'Grammar and reading');
const languageAndReading = sectionOf('reading', 'Vocabulary, grammar and reading');
const listening = sectionOf('listening', 'Listening');

const JLPT = { outOf: 180, plays: 1 };
const A_THIRD = { least: 19, outOf: 60 };
/** @type {Score} */
const LISTENING_SCORE = { name: 'Listening', skills: ['listening'], ...A_THIRD };
/** @type {Score[]} */
const TWO_SCORES = [
  {
    name: 'Language knowledge and reading',
    skills: ['vocabulary', 'grammar', 'reading'],
    least: 38,
    outOf: 120,
  },
  LISTENING_SCORE,
];
/** @type {Score[]} */
const THREE_SCORES = [
  { name: 'Language knowledge', skills: ['vocabulary', 'grammar'], ...A_THIRD },
  { name: 'Reading', skills: ['reading'], ...A_THIRD },
  LISTENING_SCORE,
];

// prettier-ignore
/** @type {Record<Track, Blueprint>} */
export const BLUEPRINTS = {
  N5: {
    ...JLPT, passMark: 80, scores: TWO_SCORES, pace: 0.8,
    sections: [
      vocabulary(20, { reading: 7, spelling: 5, context: 6, paraphrase: 3 }),
      grammarAndReading(40, { grammar: 9, order: 4, textGrammar: 4, short: 2, middle: 2, search: 1 }),
      listening(30, { task: 7, point: 6, utterance: 5, response: 6 }),
    ],
    lengths: { textGrammar: 250, short: 80, middle: 250, search: 250, task: 110, point: 110 },
  },
  N4: {
    ...JLPT, passMark: 90, scores: TWO_SCORES, pace: 0.85,
    sections: [
      vocabulary(25, { reading: 7, spelling: 5, context: 8, paraphrase: 4, usage: 4 }),
      grammarAndReading(55, { grammar: 13, order: 4, textGrammar: 4, short: 3, middle: 3, search: 2 }),
      listening(35, { task: 8, point: 7, utterance: 5, response: 8 }),
    ],
    lengths: { textGrammar: 300, short: 150, middle: 450, search: 400, task: 170, point: 170 },
  },
  N3: {
    ...JLPT, passMark: 95, scores: THREE_SCORES, pace: 0.95,
    sections: [
      vocabulary(30, { reading: 8, spelling: 6, context: 11, paraphrase: 5, usage: 5 }),
      grammarAndReading(70, { grammar: 13, order: 5, textGrammar: 5, short: 4, middle: 6, long: 4, search: 2 }),
      listening(40, { task: 6, point: 6, gist: 3, utterance: 4, response: 9 }),
    ],
    lengths: { textGrammar: 450, short: 200, middle: 350, long: 550, search: 600, task: 230, point: 230, gist: 220 },
  },
  N2: {
    ...JLPT, passMark: 90, scores: THREE_SCORES, pace: 1,
    sections: [
      languageAndReading(105, {
        reading: 5, spelling: 5, formation: 5, context: 7, paraphrase: 5, usage: 5,
        grammar: 12, order: 5, textGrammar: 5, short: 5, middle: 9, compare: 2, argument: 3, search: 2,
      }),
      listening(50, { task: 5, point: 6, gist: 5, response: 12, combine: 4 }),
    ],
    lengths: {
      textGrammar: 550, short: 200, middle: 500, compare: 600, argument: 900, search: 700,
      task: 280, point: 280, gist: 260, combine: 480,
    },
  },
  N1: {
    ...JLPT, passMark: 100, scores: THREE_SCORES, pace: 1.05,
    sections: [
      languageAndReading(110, {
        reading: 6, context: 7, paraphrase: 6, usage: 6,
        grammar: 10, order: 5, textGrammar: 5, short: 4, middle: 9, long: 4, compare: 3, argument: 4, search: 2,
      }),
      listening(55, { task: 5, point: 6, gist: 5, response: 11, combine: 3 }),
    ],
    lengths: {
      textGrammar: 600, short: 200, middle: 500, long: 1000, compare: 600, argument: 1000, search: 700,
      task: 320, point: 320, gist: 300, combine: 550,
    },
  },
  JFT: {
    passMark: 200, outOf: 250, pace: 0.85, plays: 2, hasOneClock: true,
    scores: [
      { name: 'Script and vocabulary', skills: ['vocabulary'] },
      { name: 'Conversation and expression', skills: ['grammar'] },
      { name: 'Listening', skills: ['listening'] },
      { name: 'Reading', skills: ['reading'] },
    ],
    sections: [
      sectionOf('vocabulary', 'Script and vocabulary')(8, { picture: 3, context: 3, reading: 3, kanjiUse: 3 }),
      sectionOf('conversation', 'Conversation and expression')(12, { grammar: 7, expression: 6 }),
      listening(20, { talk: 5, counter: 4, announcement: 4 }),
      sectionOf('reading', 'Reading')(20, { short: 6, search: 6 }),
    ],
    lengths: { short: 160, search: 220, talk: 130, counter: 130, announcement: 130 },
  },
};

/** @param {Section} section */
export const typesIn = ({ counts }) => /** @type {TypeName[]} */ (Object.keys(counts));

/** @param {Track} track In the order that they are asked. */
export const typesOf = (track) => BLUEPRINTS[track].sections.flatMap(typesIn);

/** @param {Section} section */
export const isListening = (section) => typesIn(section).every(isHeard);

/** @param {Track} track */
export const minutesOf = (track) =>
  BLUEPRINTS[track].sections.reduce((sum, { minutes }) => sum + minutes, 0);

/** @param {{ track: Track, paper: number }} key */
export const paperTitle = ({ track, paper }) => `${trackName(track)} paper ${paper}`;
