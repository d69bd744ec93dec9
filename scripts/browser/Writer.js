/** @import { Stroke } from '../../src/core/writing/geometry.js' */
import { resample } from '../../src/core/writing/geometry.js';
import { getStrokes } from '../../src/data/content/strokes.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

const POINTS_IN_A_STROKE = 12;

/** @param {string} character @returns {Promise<Stroke[]>} */
export async function modelOf(character, database = 'build/content.db') {
  const db = openNodeDatabase(database, { readOnly: true });
  const strokes = await getStrokes(db, [character]);
  await db.close();
  return strokes[character] ?? [];
}

/**
 * Draws on the writing square with the browser's real input.
 * @param {import('@playwright/test').Page} page
 * @param {Stroke} stroke
 * @param {'mouse' | 'pen' | 'finger'} tool
 * @param {Stroke[number]} [palm] Where a hand lands while a finger draws.
 */
export async function draw(page, stroke, tool = 'mouse', palm) {
  const box = await page.getByTestId('canvas').boundingBox();
  if (!box) throw new Error('There is no writing square on the screen.');
  /** @param {Stroke[number]} point */
  const placeOf = ([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height });
  const places = resample(stroke, POINTS_IN_A_STROKE).map(placeOf);
  const hand = palm ? [{ ...placeOf(palm), id: 1 }] : [];
  const devTools = await page.context().newCDPSession(page);
  for (const [at, place] of [...places, places[places.length - 1]].entries()) {
    const phase = at === 0 ? 0 : at < places.length ? 1 : 2;
    await (tool === 'finger'
      ? devTools.send('Input.dispatchTouchEvent', {
          type: /** @type {const} */ (['touchStart', 'touchMove', 'touchEnd'])[phase],
          touchPoints: phase === 2 ? [] : [{ ...place, id: 0 }, ...(phase ? hand : [])],
        })
      : devTools.send('Input.dispatchMouseEvent', {
          type: /** @type {const} */ (['mousePressed', 'mouseMoved', 'mouseReleased'])[phase],
          button: 'left',
          buttons: phase === 2 ? 0 : 1,
          pointerType: tool,
          ...place,
        }));
  }
  await devTools.detach();
}
