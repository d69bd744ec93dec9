/** @import { Drawing } from '../../sources/readKanjivg.js' */
/** @import { KanjiCourse, WrittenKanji } from '../readKanjiCourse.js' */
import { readFileSync } from 'node:fs';
import _ from 'lodash';
// @ts-expect-error The library has no types.
import subsetFont from 'subset-font';
import { isOnReading, plainAid } from '../../../../src/core/kanji/kanji.js';
import { FONT } from '../../../native/appAssets.js';

const LONGEST_AID = 110;

/** The shapes that the bundled font cannot draw: cut down to one, it is as empty as for none. @param {string[]} shapes */
async function undrawable(shapes) {
  const cut = (/** @type {Buffer} */ font, /** @type {string} */ text) =>
    subsetFont(font, text, { targetFormat: 'sfnt' });
  const font = await cut(readFileSync(FONT), shapes.join(''));
  const empty = await cut(font, '');
  const missing = [];
  for (const shape of shapes) if (empty.equals(await cut(font, shape))) missing.push(shape);
  return missing;
}

/** Where the table of parts disagrees with the font or with itself. @param {KanjiCourse['parts']} parts */
export async function tableFaults(parts) {
  const missing = await undrawable([...parts.keys()]);
  const firstNamed = _.keyBy([...parts.values()].reverse(), 'name');
  return [...parts.values()].flatMap(({ shape, name, of, place }) => {
    const namesake = firstNamed[name];
    return _.compact([
      [...shape].length > 1 && `${shape} is not one character`,
      missing.includes(shape) && `the font does not draw ${shape}`,
      (namesake.of ?? namesake.shape) !== (of ?? shape) &&
        `${shape} and ${namesake.shape} are both "${name}", and are not forms of one kanji`,
    ]).map((fault) => `${place}: ${fault}`);
  });
}

/** Where a kanji's parts and aid disagree with the table. @param {WrittenKanji} page @param {KanjiCourse['parts']} table */
export function partFaults({ character, parts, sound, aid, readings }, table) {
  const names = _.compact(parts.map((shape) => table.get(shape)?.name.toLowerCase()));
  const braced = [...aid.matchAll(/\{(.*?)\}/g)].map(([, name]) => name.toLowerCase());
  return _.compact([
    ...parts.map((shape) => !table.has(shape) && `parts.tsv lacks ${shape}`),
    parts.includes(character) && 'it is its own part',
    sound && !parts.includes(sound) && `the sound ${sound} is none of its parts`,
    sound && !readings.some(({ text }) => isOnReading(text)) && 'it has a sound, but no on reading',
    ..._.difference(names, braced).map((name) => `the aid lacks {${name}}`),
    ..._.difference(braced, names).map((name) => `{${name}} names none of its parts`),
    /[{}]/.test(aid.replace(/\{[^{}]*\}/g, '')) && 'a brace of the aid has no partner',
    plainAid(aid).length > LONGEST_AID && `the aid has over ${LONGEST_AID} characters`,
  ]);
}

/**
 * The parts that KanjiVG does not see in a kanji. It divides some kanji in another way, so they may
 * still be true.
 * @param {WrittenKanji} page @param {KanjiCourse['parts']} table @param {Map<string, Drawing>} drawings
 */
export function partDoubts({ character, parts }, table, drawings) {
  const seen = new Set(drawings.get(character)?.shapes);
  /** Whether it sees the shape, or else all of that shape's own parts. @param {string} shape */
  function sees(shape) {
    const pieces = drawings.get(shape)?.parts ?? [];
    const forms = [shape, shape.normalize('NFKC'), table.get(shape)?.of ?? shape];
    return (
      forms.some((form) => seen.has(form)) ||
      (pieces.length > 1 && pieces.every((piece) => seen.has(piece.shape)))
    );
  }
  const unseen = _.uniq(parts).filter((shape) => !sees(shape));
  const others = _.without([...seen], character).join('') || 'no part';
  return unseen.length ? [`KanjiVG sees no ${unseen.join(' or ')}, but ${others}`] : [];
}
