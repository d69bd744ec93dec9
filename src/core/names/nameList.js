// The index lists names under their spelling and under their sound. Each line of a list is a
// spelling, the number of a kind and its readings. The spelling is left out where the key has it.
import uniq from 'lodash/uniq.js';

export const NAME_KINDS = /** @type {const} */ (['surname', 'given name', 'place']);

/**
 * @typedef {{ kind: (typeof NAME_KINDS)[number], readings: string[] }} NameUse The likeliest reading is first.
 * @typedef {{ text: string, uses: NameUse[] }} Name The likeliest use is first.
 */

/** @param {Name[]} names @param {string} listedAs */
export const encodeNames = (names, listedAs) =>
  names
    .flatMap(({ text, uses }) =>
      uses.map(({ kind, readings }) =>
        [text === listedAs ? '' : text, NAME_KINDS.indexOf(kind), ...readings].join(' '),
      ),
    )
    .join('\n');

/** @param {string[]} lines Of a list. @param {string} listedAs @returns {Name[]} */
export function decodeNames(lines, listedAs) {
  /** @type {Map<string, NameUse[]>} */
  const uses = new Map();
  for (const line of lines) {
    const [spelling, kind, ...readings] = line.split(' ');
    const text = spelling || listedAs;
    uses.set(text, [...(uses.get(text) ?? []), { kind: NAME_KINDS[Number(kind)], readings }]);
  }
  return [...uses].map(([text, list]) => ({ text, uses: list }));
}

/** The likeliest first. @param {Name} name */
export const readingsOf = ({ uses }) => uniq(uses.flatMap(({ readings }) => readings));
