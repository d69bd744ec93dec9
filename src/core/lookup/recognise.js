/** @import { Stroke } from '../writing/geometry.js' */
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { toFigure } from './figure.js';
import { inkGaps, inkOf } from './inkGap.js';
import { inkMapOf, mapGap } from './inkMap.js';
import { pathsOf, strokeGap } from './strokeGap.js';

/**
 * Every character that can be drawn, the most used first.
 * @typedef {object} DrawingIndex
 * @property {string[]} characters
 * @property {Uint8Array} strokeCounts
 * @property {Uint8Array} maps Their ink maps, one after another.
 */

export const CANDIDATES = 10;
/** Well past the 33 of the most intricate character. It keeps a scribble from taking long. */
export const MOST_STROKES = 60;

const SHORTLIST = 30;
const FINALISTS = 14;
const CHARACTERS_BETWEEN_PAUSES = 500;

/** What each sign costs a character. The second set was fitted to real handwriting by softmax regression. */
const ROUGH = { count: 0.006, rarity: 0.008 };
const FINE = { map: 22, count: 0.12, rarity: 1, stroke: 85, stray: 138, missing: 87 };

/** The commonest few hundred are all about as likely to be looked up. @param {number} place In the index. */
const rarityAt = (place) => Math.log(1 + place / 500);

/**
 * The characters whose ink lies roughly where the drawing's does.
 * @param {Stroke[]} figure @param {DrawingIndex} index @param {() => Promise<void>} pause
 */
async function shortlist(figure, { characters, strokeCounts, maps }, pause) {
  const map = inkMapOf(figure);
  /** @type {{ character: string, rough: number, cost: number }[]} */
  const best = [];
  let worst = Infinity;
  for (let place = 0; place < characters.length; place += 1) {
    if (place % CHARACTERS_BETWEEN_PAUSES === 0) await pause();
    const miscount = Math.abs(strokeCounts[place] - figure.length);
    const rarity = rarityAt(place);
    const handicap = ROUGH.count * miscount + ROUGH.rarity * rarity;
    const gap = mapGap(map, maps, place, worst - handicap);
    if (gap + handicap >= worst) continue;
    const entry = {
      character: characters[place],
      rough: gap + handicap,
      cost: FINE.map * gap + FINE.count * miscount + FINE.rarity * rarity,
    };
    best.splice(sortedIndexBy(best, entry, 'rough'), 0, entry);
    if (best.length > SHORTLIST) best.pop();
    if (best.length === SHORTLIST) worst = best[SHORTLIST - 1].rough;
  }
  return best;
}

/**
 * The characters that a drawing may be, the likeliest first. The order and direction of its strokes
 * count for nothing, and their number for little. Each of three rounds looks closer at fewer.
 * @param {Stroke[]} strokes
 * @param {object} dictionary
 * @param {DrawingIndex} dictionary.index
 * @param {(characters: string[]) => Promise<Record<string, Stroke[] | undefined>>} dictionary.strokesOf
 * @param {() => Promise<void>} pause Awaited between short steps, so that the caller can let the pen draw.
 */
export async function recognise(strokes, { index, strokesOf }, pause) {
  const drawn = strokes.filter((stroke) => stroke.length > 0).slice(0, MOST_STROKES);
  if (drawn.length === 0) return [];
  const figure = toFigure(drawn);
  const rough = await shortlist(figure, index, pause);
  const models = await strokesOf(rough.map(({ character }) => character));

  const paths = pathsOf(figure);
  const paired = [];
  for (const { character, cost } of rough) {
    await pause();
    const model = toFigure(models[character] ?? []);
    paired.push({ character, model, cost: cost + FINE.stroke * strokeGap(paths, pathsOf(model)) });
  }

  const ink = inkOf(figure);
  const finalists = sortBy(paired, 'cost').slice(0, FINALISTS);
  for (const finalist of finalists) {
    await pause();
    const { stray, missing } = inkGaps(ink, inkOf(finalist.model));
    finalist.cost += FINE.stray * stray + FINE.missing * missing;
  }
  return sortBy(finalists, 'cost')
    .slice(0, CANDIDATES)
    .map(({ character }) => character);
}
