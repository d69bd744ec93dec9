/** @import { Searchable } from '../search/terms.js' */
/** @import { Passage } from './passage.js' */
/** @import { Span } from './spans.js' */
import { nameOf } from '../search/deinflect.js';
import { EDGE } from '../search/terms.js';
import { readByFurigana } from './passage.js';

/**
 * @typedef {object} TextWord
 * @property {number} start In UTF-16 units of the text as given.
 * @property {number} end
 * @property {{ id: number, form: string | null }[]} candidates The likeliest first.
 * @property {string | null} reading Of the whole word as it stands, in hiragana, where it is sure.
 */

/**
 * @param {Passage} passage
 * @param {Span[]} spans
 * @param {Map<number, Searchable & { id: number }>} rows By posting.
 * @returns {TextWord[]}
 */
export function splitWords(passage, spans, rows) {
  const options = spans.flatMap((span) =>
    span.postings.flatMap((posting) => {
      const row = rows.get(posting);
      if (!row?.terms.includes(EDGE + span.term + EDGE)) return [];
      if (span.inflection && !row.classes.split(' ').includes(span.inflection.wordClass)) return [];
      const cost = 3 + Math.log(row.freqRank + 20) + (span.inflection?.chain.length ?? 0) / 2;
      return [{ ...span, id: row.id, cost }];
    }),
  );
  options.sort((a, b) => a.end - b.end || a.cost - b.cost);
  const costs = [0];
  /** @type {typeof options} */
  const last = [];
  for (let end = 1, next = 0; end <= passage.folded.length; end++) {
    costs[end] = costs[end - 1] + 20;
    for (; options[next]?.end === end; next++) {
      const cost = costs[options[next].start] + options[next].cost;
      if (cost < costs[end]) [costs[end], last[end]] = [cost, options[next]];
    }
  }
  const words = [];
  for (let end = passage.folded.length; end > 0; end = last[end]?.start ?? end - 1) {
    if (!last[end]) continue;
    const { start, id, inflection } = last[end];
    words.push({
      start: passage.offsets[start],
      end: passage.offsets[end],
      candidates: [{ id, form: inflection && nameOf(inflection.chain) }],
      reading: readByFurigana(passage, start, end),
    });
  }
  return words.reverse();
}
