import fc from 'fast-check';
import { toFigure } from './figure.js';
import { inkMapOf, MAP_SIZE } from './inkMap.js';
import { CANDIDATES, recognise } from './recognise.js';

/** Model-written, in a box of 100. */
const MODELS = Object.fromEntries(
  Object.entries({
    一: '10,50 90,50',
    二: '25,30 75,30 | 10,75 90,75',
    三: '20,20 80,20 | 25,50 75,50 | 10,85 90,85',
    十: '10,45 90,45 | 50,10 50,90',
    土: '25,45 75,45 | 50,15 50,85 | 10,85 90,85',
    士: '10,45 90,45 | 50,15 50,85 | 28,85 72,85',
    口: '20,25 20,80 | 20,25 80,25 80,80 | 20,78 80,78',
    日: '28,12 28,90 | 28,12 72,12 72,90 | 28,50 72,50 | 28,88 72,88',
    田: '18,18 18,85 | 18,18 82,18 82,85 | 50,18 50,82 | 18,50 82,50 | 18,82 82,82',
    大: '12,40 88,40 | 50,10 46,58 12,90 | 50,42 64,70 90,90',
    犬: '12,40 88,40 | 50,10 46,58 12,90 | 50,42 64,70 90,90 | 68,14 80,27',
    木: '12,35 88,35 | 50,8 50,92 | 48,37 12,78 | 52,37 88,78',
  }).map(([character, text]) => [character, parse(text)]),
);

function parse(text) {
  return text.split(' | ').map((path) => path.split(' ').map((at) => at.split(',').map(Number)));
}

const characters = Object.keys(MODELS);
const maps = new Uint8Array(characters.length * MAP_SIZE);
characters.forEach((one, at) => maps.set(inkMapOf(toFigure(MODELS[one])), at * MAP_SIZE));
const dictionary = {
  index: {
    characters,
    maps,
    strokeCounts: Uint8Array.from(characters, (one) => MODELS[one].length),
  },
  strokesOf: async () => MODELS,
};
const candidatesOf = (strokes) => recognise(strokes, dictionary, async () => {});
const RUNS = { seed: 1, numRuns: 60 };

test('order, direction, size and place make no difference', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...characters).chain((character) => {
        const { length } = MODELS[character];
        const strokes = fc.shuffledSubarray(MODELS[character], { minLength: length });
        return fc.tuple(
          fc.constant(character),
          strokes,
          fc.array(fc.boolean(), { minLength: length }),
        );
      }),
      fc.constantFrom(0.003, 0.01, 1, 40),
      fc.integer({ min: -500, max: 500 }),
      async ([character, strokes, isBackwards], scale, shift) => {
        const drawn = strokes.map((stroke, at) =>
          (isBackwards[at] ? [...stroke].reverse() : stroke).map(([x, y]) => [
            x * scale + shift,
            y * scale - shift,
          ]),
        );
        expect((await candidatesOf(drawn))[0]).toBe(character);
      },
    ),
    RUNS,
  ));

test.each([
  ['口', 'in one stroke', '20,25 80,25 80,80 20,80 20,25'],
  ['口', 'in four', '20,25 80,25 | 80,25 80,80 | 80,80 20,80 | 20,80 20,25'],
  ['田', 'as a box and a cross', '15,15 85,15 85,85 15,85 15,15 | 50,15 50,85 | 15,50 85,50'],
  ['一', 'with a wobble', '10,50 30,52 60,48 90,49'],
  ['土', 'wide and low', '30,50 70,49 | 50,35 51,70 | 5,70 95,68'],
])('%s is found when it is drawn %s', async (character, _how, text) => {
  expect((await candidatesOf(parse(text)))[0]).toBe(character);
});

test('a blank square has no candidates', async () => {
  expect(await candidatesOf([])).toEqual([]);
  expect(await candidatesOf([[]])).toEqual([]);
});

test('any scribble, even a single point, gets ten different candidates', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { minLength: 1, maxLength: 6 }), {
        minLength: 1,
      }),
      async (strokes) => expect(new Set(await candidatesOf(strokes)).size).toBe(CANDIDATES),
    ),
    { ...RUNS, examples: [[[[[3, 3]]]]] },
  ));
