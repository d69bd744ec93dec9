import fc from 'fast-check';
import { plainText } from '../text/markup.js';
import { blocksOf } from './blocks.js';
import { positionAt, textFrom } from './place.js';

const textOf = (blocks) => plainText(blocks.flatMap(({ segments }) => segments));

test('a text reopens at or before its place, with all that follows, and then stays there', () => {
  const segment = fc.constantFrom(
    { text: '雨です。' },
    { text: '「はい。」と' },
    { text: '東京。駅', reading: 'えき' },
  );
  const paragraphs = fc.array(fc.array(segment, { minLength: 1 }), { minLength: 1 });
  const property = fc.property(paragraphs, fc.nat(300), (given, position) => {
    const blocks = given.flatMap((paragraph) => blocksOf(paragraph));
    const rest = textFrom(blocks, position);
    expect(textOf(rest.blocks)).toBe(textOf(blocks).slice(rest.start));
    expect(rest.blocks.length).toBeGreaterThan(0);
    expect(rest.start).toBeLessThanOrEqual(position);
    expect(textFrom(blocks, rest.start).start).toBe(rest.start);
  });
  fc.assert(property, { seed: 9 });
});

test.each([
  [-50, 0],
  [50, 4],
  [110, 8],
  [195, 14],
  [999, 16],
])('at a depth of %i stands position %i', (depth, position) => {
  const blocks = [1, 2].flatMap(() => blocksOf([{ text: '雨です。雪です。' }]));
  expect(positionAt(blocks, depth, () => ({ text: 100, whole: 120 }))).toBe(position);
});
