import fc from 'fast-check';
import { NEW_ATTEMPT, needsHelp, tryStroke } from './attempt.js';
import { gradeStroke } from './gradeStroke.js';

const bar = (y, left = 0.3, right = 0.7) => [
  [left, y],
  [right, y],
];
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
  expect(gradeStroke(points, strokes, 0)).toEqual({ accepted: reason === null, reason });
});

test('a trembling hand passes, at any speed', () => {
  const tremble = fc.double({ min: -0.003, max: 0.003, noNaN: true });
  const holds = fc.property(fc.array(tremble, { minLength: 2, maxLength: 300 }), (shakes) => {
    const points = shakes.map((dy, at) => [0.3 + 0.4 * (at / (shakes.length - 1)) ** 2, 0.4 + dy]);
    return gradeStroke(points, BARS, 0).accepted;
  });
  fc.assert(holds, { seed: 1 });
});

test('failures count by the stroke, taps do not, and help comes at the third', () => {
  const after = (...tries) =>
    tries.reduce((attempt, points) => tryStroke(attempt, points, BARS), NEW_ATTEMPT);
  const [wrong, tap] = [bar(0.9), [[0.5, 0.5]]];
  expect(needsHelp(after(wrong, wrong, tap))).toBe(false);
  expect(needsHelp(after(wrong, wrong, wrong))).toBe(true);
  expect(needsHelp(after(wrong, wrong, BARS[0], wrong))).toBe(false);
  expect(after(wrong, ...BARS, wrong)).toMatchObject({ index: 2, correctStrokes: 1 });
});
