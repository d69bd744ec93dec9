// What each tap in a practice text must open. content/readings/README.md describes the files.
/** @import { Pin } from '../../../src/core/dictionary/entry.js' */
/** @import { Split } from '../split/splitterOf.js' */
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import _ from 'lodash';
import { blocksOf } from '../../../src/core/reading/blocks.js';
import { lookupsOf } from '../../../src/core/reading/lookups.js';
import { checkedSegments } from '../../../src/core/reading/wordHints.js';
import { hasJapanese } from '../../../src/core/text/japanese.js';
import { plainText } from '../../../src/core/text/markup.js';
import { faultAt, readTable } from '../course/readTable.js';

/** A row for each title or paragraph. @typedef {Omit<Pin, 'at'>[][]} CheckedTaps */

export const NO_ENTRY = '-';

/** @param {string} contentDir @param {string} id */
const pathOf = (contentDir, id) => join(contentDir, 'readings', 'taps', `${id}.tsv`);

/** @param {string} contentDir @param {string} id A text's. @returns {CheckedTaps} */
export function readTaps(contentDir, id) {
  const path = pathOf(contentDir, id);
  if (!existsSync(path)) return [];
  return readTable(path, ['taps']).rows.map(({ taps, place }) =>
    taps.split(' ').map((tap) => {
      const [, text, entry] = /^(.+)=(\d+|-)$/.exec(tap) ?? [];
      if (!text) throw faultAt(place, `"${tap}" is not WORD=NUMBER or WORD=${NO_ENTRY}.`);
      return { text, id: entry === NO_ENTRY ? null : Number(entry) };
    }),
  );
}

/** @param {string} contentDir @param {string} id @param {CheckedTaps} rows */
export function writeTaps(contentDir, id, rows) {
  const path = pathOf(contentDir, id);
  const lines = rows.map((row) => row.map((tap) => `${tap.text}=${tap.id ?? NO_ENTRY}`).join(' '));
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, ['# What each tap opens', 'taps', ...lines, '# End', ''].join('\n'));
}

/**
 * The row that was checked for a paragraph, placed in it. There is none once the paragraph changes.
 * @param {string} markup @param {CheckedTaps} rows
 * @returns {Pin[] | undefined}
 */
export function tapsFor(markup, rows) {
  const whole = plainText(checkedSegments(markup));
  for (const row of rows) {
    let end = 0;
    const pins = _.takeWhile(
      row.map(({ text, id }) => {
        const at = whole.indexOf(text, end);
        const fits = at >= 0 && !hasJapanese(whole.slice(end, at).replace(/[・ー]/g, ''));
        end = at + text.length;
        return fits ? { at, text, id } : null;
      }),
    );
    if (pins.length === row.length && !hasJapanese(whole.slice(end))) return _.compact(pins);
  }
  return undefined;
}

/** What the app opens at each word of a paragraph. @param {string} markup @param {Pin[]} pins @param {Split} split @returns {Pin[]} */
export function tapsIn(markup, pins, split) {
  let length = 0;
  return blocksOf(checkedSegments(markup, pins)).flatMap(({ segments }) => {
    const text = plainText(segments);
    const offset = (length += text.length) - text.length;
    return lookupsOf(text, split(segments)).map(({ start, end, candidates }) => ({
      at: offset + start,
      text: text.slice(start, end),
      id: candidates[0]?.id ?? null,
    }));
  });
}

/**
 * The checked taps that this build's splitter would miss. Only those are shipped.
 * @param {string} markup @param {CheckedTaps} rows @param {Split} split
 */
export function correctionsFor(markup, rows, split) {
  const checked = tapsFor(markup, rows) ?? [];
  /** @type {Pin[]} */
  let pins = [];
  // A correction can change the words beside it.
  for (;;) {
    const missed = _.differenceWith(checked, [...tapsIn(markup, pins, split), ...pins], _.isEqual);
    if (!missed.length) return pins;
    pins = [...pins, ...missed];
  }
}
