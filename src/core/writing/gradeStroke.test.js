import fc from 'fast-check';
import { isWritten, NEW_ATTEMPT, needsHelp, tryStroke } from './attempt.js';
import { feedbackOn } from './feedback.js';
import { moved } from './geometry.js';
import { gradeStroke } from './gradeStroke.js';

const bar = (y, left = 0.3, right = 0.7) => [
  [left, y],
  [right, y],
];
const modelOf = (strokes, lookAlikes = []) => ({ strokes, lookAlikes });
const write = (model, ...tries) =>
  tries.reduce((attempt, points) => tryStroke(attempt, points, model), NEW_ATTEMPT);

const BARS = [bar(0.4), bar(0.52)];
const CORNER = [
  [0.3, 0.3],
  [0.7, 0.3],
  [0.7, 0.7],
];
const RING = [
  [0.5, 0.6],
  [0.4, 0.5],
  [0.5, 0.4],
  [0.6, 0.5],
  [0.5, 0.6],
];
const SCRIBBLE = [
  [0.3, 0.4],
  [0.7, 0.3],
  [0.3, 0.35],
  [0.7, 0.4],
];

test.each([
  ['the model', BARS[0], BARS, null],
  ['ends exactly 15% away', bar(0.25), BARS, null],
  ['ends 16% away', bar(0.24), BARS, 'place'],
  ['the next stroke, though its ends are in reach', BARS[1], BARS, 'order'],
  ['the model from its other end', [...BARS[0]].reverse(), BARS, 'backwards'],
  ['a ring the other way round', [...RING].reverse(), [RING], 'backwards'],
  ['a scribble between the right ends', SCRIBBLE, BARS, 'shape'],
  ['a corner cut off', [CORNER[0], CORNER[2]], [CORNER], 'shape'],
  ['a tap', [[0.3, 0.4]], BARS, 'tap'],
  ['nothing', [], BARS, 'tap'],
])('%s', (_, points, strokes, reason) => {
  expect(gradeStroke(points, modelOf(strokes), [])).toEqual({ accepted: reason === null, reason });
});

test('a trembling hand passes, at any speed', () => {
  const tremble = fc.double({ min: -0.003, max: 0.003, noNaN: true });
  const holds = fc.property(fc.array(tremble, { minLength: 2, maxLength: 300 }), (shakes) => {
    const points = shakes.map((dy, at) => [0.3 + 0.4 * (at / (shakes.length - 1)) ** 2, 0.4 + dy]);
    return gradeStroke(points, modelOf(BARS), []).accepted;
  });
  fc.assert(holds, { seed: 1 });
});

test('failures count by the stroke, taps do not, and help comes at the third', () => {
  const after = (...tries) => write(modelOf(BARS), ...tries);
  const [wrong, tap] = [bar(0.9), [[0.5, 0.5]]];
  expect(needsHelp(after(wrong, wrong, tap))).toBe(false);
  expect(needsHelp(after(wrong, wrong, wrong))).toBe(true);
  expect(needsHelp(after(wrong, wrong, BARS[0], wrong))).toBe(false);
  expect(after(wrong, ...BARS, wrong)).toMatchObject({ drawn: BARS, correctStrokes: 1 });
});

const UPRIGHT = [
  [0.5, 0.1],
  [0.5, 0.9],
];
/** Bars as close together as those of 書. */
const LADDER = [UPRIGHT, bar(0.3), bar(0.38), bar(0.46), bar(0.54)];

test('a character passes wherever it stands within reach, and no stroke of it passes early or twice', () => {
  const shift = fc.double({ min: -0.1, max: 0.1, noNaN: true });
  const holds = fc.property(shift, shift, fc.integer({ min: 2, max: 3 }), (dx, dy, turn) => {
    const drawn = LADDER.map((stroke) => moved(stroke, [dx, dy]));
    const reasonFor = (at) => gradeStroke(drawn[at], modelOf(LADDER), drawn.slice(0, turn)).reason;
    expect(write(modelOf(LADDER), ...drawn).correctStrokes).toBe(LADDER.length);
    expect([reasonFor(turn + 1), reasonFor(turn - 1)]).toEqual([
      expect.stringMatching(/order|place/),
      expect.stringMatching(/repeat|place/),
    ]);
  });
  fc.assert(holds, { seed: 1 });
});

describe('with a look-alike', () => {
  const soil = [bar(0.4, 0.25, 0.75), UPRIGHT, bar(0.9, 0.12, 0.88)];
  const scholar = [bar(0.4, 0.12, 0.88), UPRIGHT, bar(0.9, 0.25, 0.75)];
  const model = modelOf(soil, [{ character: '士', strokes: scholar }]);

  test('the other character is named, and is not right', () => {
    const attempt = write(model, ...scholar);
    expect(isWritten(attempt, model)).toBe(false);
    expect(feedbackOn(attempt, 3).text).toBe('That is 士. Compare, and try again.');
  });

  test('a drawing halfway between the two has the benefit of the doubt', () => {
    const halfway = [bar(0.4, 0.18, 0.82), UPRIGHT, bar(0.9, 0.18, 0.82)];
    expect(isWritten(write(model, ...halfway), model)).toBe(true);
  });
});
