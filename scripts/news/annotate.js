/** @import { Segment } from '../../src/core/dictionary/entry.js' */
import _ from 'lodash';
import { addFurigana, hasFurigana } from '../../src/core/reading/furigana.js';
import { overlaps, placed } from '../../src/core/reading/ranges.js';
import { blocksOf } from '../../src/core/reading/blocks.js';
import { toHiragana } from '../../src/core/text/kana.js';
import { plainText } from '../../src/core/text/markup.js';
import { splitText } from '../../src/data/content/splitText.js';

/** The tokenizer reads a number and its counter apart, and so wrongly: 一本 as いちほん. */
const COUNT = /^[0-9０-９一二三四五六七八九十百千万何]/;

/**
 * Furigana for the words that our splitter and the tokenizer read alike. Those that the source
 * gave are kept as they are.
 * @param {Segment[]} paragraph
 * @param {import('../../src/data/database.js').Database} db
 * @param {import('../content/furigana/tokenizer.js').Tokenize} tokenize
 * @returns {Promise<Segment[]>}
 */
export async function annotate(paragraph, db, tokenize) {
  if (hasFurigana(paragraph)) return paragraph;
  const segments = [];
  for (const block of blocksOf(paragraph)) {
    const text = plainText(block.segments);
    const tokens = placed(
      tokenize(text).map((token) => ({ text: token.text, reading: token.reading ?? token.text })),
    );
    const agreed = (await splitText(db, block.segments)).filter((word) => {
      const own = tokens.filter((token) => overlaps(token, word));
      const before = text.slice(own[0]?.start, word.start);
      const said = toHiragana(own.map(({ segment }) => segment.reading).join(''));
      const expected = toHiragana(before + word.reading + text.slice(word.end, own.at(-1)?.end));
      return said === expected || COUNT.test(text.slice(word.start));
    });
    segments.push(...addFurigana(text, agreed));
  }
  return segments;
}

/** @param {Segment[][]} paragraphs */
export const toRuby = (paragraphs) =>
  paragraphs
    .map((segments) =>
      segments
        .map(({ text, reading }) =>
          reading ? `<ruby>${_.escape(text)}<rt>${_.escape(reading)}</rt></ruby>` : _.escape(text),
        )
        .join(''),
    )
    .join('\n');
