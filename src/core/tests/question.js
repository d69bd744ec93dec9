import { parseMarkup, plainText } from '../text/markup.js';

/**
 * @import { Segment } from '../dictionary/entry.js'
 * @import { Item } from '../item.js'
 *
 * What stands above the options. The parts that it has are shown, in this order.
 * @typedef {object} Prompt
 * @property {string} [picture] As SVG.
 * @property {string} [word] Japanese, written large.
 * @property {string} [reading]
 * @property {Segment[][]} [lines] Japanese sentences, with their furigana.
 * @property {string} [english]
 * @property {string} [note] In small print.
 * @property {string} [speech] For the voice. With no other part, it is said at once.
 *
 * @typedef {object} Question
 * @property {string} type
 * @property {Item | null} item What its answer is tallied under.
 * @property {string} ask Such as "What does it mean?".
 * @property {Prompt} prompt
 * @property {Prompt} [solution] Takes the prompt's place once a round's question is answered.
 * @property {string[]} options Japanese ones are in the course's markup, and so can have furigana.
 * @property {'english' | 'japanese'} optionsIn
 * @property {number} answer The place of the right option.
 * @property {import('../text/typedAnswer.js').TypedKey} [typed] Given where the one option is to be typed.
 * @property {string} [point] The grammar point that explains the answer.
 *
 * The place of an option, or null where none was chosen.
 * @typedef {number | null} Chosen
 *
 * @typedef {() => number} Random Like Math.random.
 */

export const OPTION_COUNT = 4;
/** A foil is what a wrong option is made from. */
export const FOIL_COUNT = OPTION_COUNT - 1;

/**
 * The list, or so many of it, in a random order. lodash's shuffle and sampleSize take no seed.
 * @template T
 * @param {readonly T[]} list @param {Random} random
 */
export function shuffled(list, random, count = list.length) {
  const copy = [...list];
  for (let place = 0; place < Math.min(count, copy.length); place += 1) {
    const other = place + Math.floor(random() * (copy.length - place));
    [copy[place], copy[other]] = [copy[other], copy[place]];
  }
  return copy.slice(0, count);
}

/** @template T @param {readonly T[]} list Not empty. @param {Random} random */
export const anyOf = (list, random) => list[Math.floor(random() * list.length)];

/**
 * A question's options in a random order, and where the right one stands.
 * @param {string} right @param {string[]} wrong @param {Random} random
 */
export function mixOptions(right, wrong, random) {
  const options = shuffled([right, ...wrong], random);
  return { options, answer: options.indexOf(right) };
}

/**
 * The same question with its options in a new order, so that a place cannot be learnt by heart.
 * @template {Question} Q
 * @param {Q} question @param {Random} random
 * @returns {Q}
 */
export function remixed(question, random) {
  const { options, answer } = question;
  const wrong = options.filter((_, place) => place !== answer);
  return { ...question, ...mixOptions(options[answer], wrong, random) };
}

/** An option as it reads, without furigana. @param {Question} question @param {number} place */
export const optionText = ({ options, optionsIn }, place) =>
  optionsIn === 'english' ? options[place] : plainText(parseMarkup(options[place]).flat());

/** Whether there is nothing to read or look at. @param {Prompt} prompt */
export const isSpokenOnly = ({ speech, ...shown }) =>
  speech !== undefined && Object.values(shown).every((part) => part === undefined);
