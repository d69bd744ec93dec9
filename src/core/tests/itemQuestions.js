import { sentenceToAskIn } from '../grammar/particles.js';
import { mixOptions } from './question.js';

/**
 * @import { Example, Segment } from '../dictionary/entry.js'
 * @import { Face, Item } from '../item.js'
 * @import { Prompt, Question, Random } from './question.js'
 *
 * An item, with whatever its type of question needs beyond its face.
 * @typedef {Item & Face & Partial<AskedDetails>} Asked
 *
 * @typedef {object} AskedDetails
 * @property {string} spoken
 * @property {string} picture
 * @property {Example} example A word's sentence.
 * @property {Segment[]} segments A phrase with its furigana, or a particle in its sentence.
 * @property {string} when When a phrase is said.
 *
 * @typedef {Face & Pick<Asked, 'segments'>} Foil
 * @typedef {keyof typeof TYPES} ItemQuestionType
 */

const GAP = { text: '（　）', marked: true };

/** @param {Foil} face */
const hasReading = ({ headword, reading }) => reading !== '' && reading !== headword;

/** @param {Asked} asked @returns {Prompt} */
const written = ({ headword, segments }) => (segments ? { lines: [segments] } : { word: headword });

/** @param {Asked} asked @returns {Prompt} */
export const withReading = (asked) => ({
  ...written(asked),
  ...(!asked.segments && hasReading(asked) && { reading: asked.reading }),
});

/** @param {Segment[]} segments */
export const withGap = (segments) =>
  segments.flatMap((segment, at) =>
    segment.marked ? (segments[at - 1]?.marked ? [] : GAP) : segment,
  );

/** @type {Record<string, (face: Foil) => string>} */
const AS = {
  meaning: ({ meaning }) => meaning,
  reading: ({ reading }) => reading,
  headword: ({ headword }) => headword,
  both: (face) => (hasReading(face) ? `${face.headword}（${face.reading}）` : face.headword),
  markup: ({ segments = [] }) =>
    segments.map(({ text, reading }) => (reading ? `${text}[${reading}]` : text)).join(''),
};

/**
 * @satisfies {Record<string, { ask: string, prompt: (asked: Asked) => Prompt, optionOf: (face: Foil) => string }>}
 */
const TYPES = {
  meaning: { ask: 'What does it mean?', prompt: written, optionOf: AS.meaning },
  reading: { ask: 'How is it read?', prompt: written, optionOf: AS.reading },
  word: {
    ask: 'Which one means this?',
    prompt: ({ meaning }) => ({ english: meaning }),
    optionOf: AS.headword,
  },
  picture: { ask: 'What is this?', prompt: ({ picture }) => ({ picture }), optionOf: AS.headword },
  listening: {
    ask: 'Listen. What does it mean?',
    prompt: ({ spoken }) => ({ speech: spoken }),
    optionOf: AS.meaning,
  },
  gap: {
    ask: 'Which word belongs in the gap?',
    prompt: ({ example }) => ({
      lines: [withGap(example?.segments ?? [])],
      english: example?.translation,
    }),
    optionOf: AS.both,
  },
  situation: {
    ask: 'Choose the phrase',
    prompt: ({ when = '' }) => ({
      english: when.replace(/^You say this(.*)\.$/, 'What do you say$1?'),
    }),
    optionOf: AS.markup,
  },
};

/** @param {ItemQuestionType} type @param {Asked} asked @returns {Prompt} */
function solutionOf(type, asked) {
  const { example, meaning, spoken } = asked;
  if (type !== 'gap' || !example)
    return { ...withReading(asked), english: meaning, speech: spoken };
  return {
    lines: [example.segments],
    english: example.translation,
    note: `${asked.headword}: ${meaning}`,
    speech: example.spoken,
  };
}

/**
 * @param {ItemQuestionType} type @param {Asked} asked @param {Foil[]} foils @param {Random} random
 * @returns {Question}
 */
export function itemQuestion(type, asked, foils, random) {
  const { ask, prompt, optionOf } = TYPES[type];
  return {
    type,
    item: { kind: asked.kind, key: asked.key },
    ask: asked.kind === 'word' && asked.segments ? 'What does the underlined part mean?' : ask,
    prompt: prompt(asked),
    solution: solutionOf(type, asked),
    optionsIn: optionOf === AS.meaning ? 'english' : 'japanese',
    ...mixOptions(optionOf(asked), foils.map(optionOf), random),
  };
}

/** @param {import('../subject.js').Subject} subject @returns {Asked} */
export function askedSubject(subject) {
  const { kind, key, headword, reading, meaning } = subject;
  const face = { kind, key, headword, reading, meaning };
  if (subject.kind === 'word') {
    const { spoken, course } = subject.word;
    const sentence = sentenceToAskIn(subject.word);
    if (sentence) return { ...face, spoken: sentence.spoken, segments: sentence.segments };
    return { ...face, spoken, example: course?.example };
  }
  if (subject.kind !== 'phrase') return face;
  const { example, when } = subject.phrase;
  return { ...face, spoken: example.spoken, segments: example.segments, when };
}
