// Scores the reader on model-labelled lines. They are written as content/splitting/README.md describes,
// and only a word with furigana or a label is checked.
/** @import { Database } from '../../src/data/database.js' */
/** @import { Segment } from '../../src/core/dictionary/entry.js' */
import _ from 'lodash';
import { addFurigana } from '../../src/core/reading/furigana.js';
import { overlaps, placed } from '../../src/core/reading/ranges.js';
import { kanaText, parseMarkup, plainText } from '../../src/core/text/markup.js';
import { getEntries } from '../../src/data/content/entries.js';
import { splitWithNames } from '../../src/data/content/splitText.js';
import { readTable } from '../content/course/readTable.js';
import { labelledWords, NAME } from '../content/split/splittingSentences.js';
import { isWritten } from './labelledQueries.js';

/** A table's field cannot hold one. */
const LINE_BREAK = '¶';

/** @typedef {{ verdict: 'right' | 'wrong' | 'missing', place: string }} Verdict */

/** A longer run of furigana need only hold the reading. @param {Segment[]} shown @param {Segment} wanted @returns {Verdict['verdict']} */
function judgeFurigana(shown, { text, reading = '' }) {
  if (shown.some((segment) => !segment.reading)) return 'missing';
  const kana = kanaText(shown);
  return (plainText(shown) === text ? kana === reading : kana.includes(reading))
    ? 'right'
    : 'wrong';
}

/** @param {Database} db @param {string} line */
async function judgeLine(db, line) {
  let text = '';
  const words = labelledWords(line.replaceAll(LINE_BREAK, '\n')).map(({ markup, labels, rest }) => {
    const segments = parseMarkup(markup).flat();
    const start = text.length;
    text += plainText(segments) + rest;
    return { segments, labels, start };
  });
  const found = await splitWithNames(db, [{ text }]);
  const shown = placed(addFurigana(text, found));

  /** @type {Record<'taps' | 'furigana', Verdict[]>} */
  const verdicts = { taps: [], furigana: [] };
  for (const { segments, labels, start } of words) {
    if (!labels.length && !_.some(segments, 'reading')) continue;
    const written = plainText(segments).replace(/[、。！？…]+$/, '');
    const tapped = found.find((word) => word.start <= start && start < word.end);
    const [entry] = await getEntries(db, _.map(tapped?.candidates.slice(0, 1), 'id'));
    // A compound or phrase that holds the word is as good an answer.
    const isLonger = tapped && tapped.end - tapped.start > written.length;
    const isRight = (labels.length ? labels : [written]).some((label) =>
      entry
        ? isWritten(entry, label) || (isLonger && entry.headword.includes(label))
        : label === NAME,
    );
    const place = `${written} in ${JSON.stringify(text)}`;
    verdicts.taps.push({
      verdict: isRight ? 'right' : 'wrong',
      place: `${place}: ${entry?.headword ?? 'nothing'}`,
    });
    for (const { segment, ...range } of placed(segments).filter((one) => one.segment.reading)) {
      const inText = { start: start + range.start, end: start + range.end };
      const over = shown.filter((one) => overlaps(one, inText)).map((one) => one.segment);
      verdicts.furigana.push({
        verdict: judgeFurigana(over, segment),
        place: `${place}: ${kanaText(over)}`,
      });
    }
  }
  return verdicts;
}

/** @param {Database} db @param {string} name A file of scripts/search/lines. */
export async function judgeLines(db, name) {
  const all = [];
  for (const { line } of readTable(`scripts/search/lines/${name}`, ['kind', 'line']).rows)
    all.push(await judgeLine(db, line));
  return { taps: _.flatMap(all, 'taps'), furigana: _.flatMap(all, 'furigana') };
}
