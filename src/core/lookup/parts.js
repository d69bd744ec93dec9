import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

/**
 * @typedef {import('../kanji/kanji.js').KanjiPart & { strokeCount: number, holders: string[] }} Part
 *   `holders[n]` spells the kanji of n strokes that hold it at any depth, the most used first.
 *   A count of 0 means that it is not known.
 *
 * @typedef {{ label: string, title: string, parts: Part[] }} Shelf
 */

const COMMON_PARTS = 40;
/** Parts of so many strokes or more are too few for a shelf each. */
const LAST_SHELF = 12;

/** Each pair prints alike, or differs from font to font, so picking one finds the kanji of both. */
const TWINS = ['月⺝', '⻖⻏', '⻌辶', '飠⻞'];

/** @param {Part[]} parts @param {Part} part */
function withTwin(parts, part) {
  const pair = TWINS.find((shapes) => shapes.includes(part.shape));
  const twin = pair && parts.find((other) => other !== part && pair.includes(other.shape));
  return twin ? [part, twin] : [part];
}

/** @param {Part} part @param {string} character @param {number} strokeCount */
const isIn = ({ holders }, character, strokeCount) => holders[strokeCount]?.includes(character);

/** @typedef {{ character: string, strokeCount: number }} Holder */

/** By stroke count, and then by use. @param {Part} part @returns {Holder[]} */
export const holdersOf = ({ holders }) =>
  holders.flatMap((characters, strokeCount) =>
    [...characters].map((character) => ({ character, strokeCount })),
  );

/**
 * The kanji that hold every chosen part, and the parts that leave at least one of them.
 * @param {Part[]} parts @param {Part[]} chosen
 */
export function pick(parts, chosen) {
  if (chosen.length === 0) return { kanji: [], possible: new Set(parts) };
  const wanted = chosen.map((part) => withTwin(parts, part));
  const holders = new Map(wanted[0].flatMap(holdersOf).map((one) => [one.character, one]));
  const kanji = sortBy([...holders.values()], 'strokeCount').filter(({ character, strokeCount }) =>
    wanted.every((twins) => twins.some((part) => isIn(part, character, strokeCount))),
  );

  const found = new Set(kanji.map(({ character }) => character));
  const counts = [...new Set(kanji.map(({ strokeCount }) => strokeCount))];
  const held = parts.filter((part) =>
    counts.some((count) => [...(part.holders[count] ?? '')].some((one) => found.has(one))),
  );
  return { kanji, possible: new Set(held.flatMap((part) => withTwin(parts, part))) };
}

/** @param {Part} part */
function shelfOf({ strokeCount }) {
  if (strokeCount === 0 || strokeCount >= LAST_SHELF) return `${LAST_SHELF}+`;
  return strokeCount <= 2 ? '1–2' : String(strokeCount);
}

/**
 * The parts a few screenfuls at a time: the commonest, and then all of them by stroke count.
 * @param {Part[]} parts The commonest first. @returns {Shelf[]}
 */
export function shelvesOf(parts) {
  const byCount = sortBy(Object.entries(groupBy(parts, shelfOf)), ([label]) => parseInt(label, 10));
  return [
    { label: 'Common', title: 'Common parts', parts: parts.slice(0, COMMON_PARTS) },
    ...byCount.map(([label, some]) => ({ label, title: `${label} strokes`, parts: some })),
  ];
}

/**
 * The parts with a word of their name that starts with the text, whole names first. A typed or
 * pasted shape finds itself and its forms.
 * @param {Part[]} parts @param {string} text
 */
export function partsNamed(parts, text) {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  const matches = parts.filter(
    ({ shape, name, kanji }) =>
      ` ${name.toLowerCase()}`.includes(` ${typed}`) ||
      text.includes(shape) ||
      (kanji !== null && text.includes(kanji)),
  );
  return sortBy(matches, ({ name }) => name.toLowerCase() !== typed);
}
