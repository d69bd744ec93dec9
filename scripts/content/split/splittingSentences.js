/** @import { Name } from '../../../src/core/split/names.js' */
/** @import { LoadedContent } from '../loadContent.js' */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import _ from 'lodash';
import { withWordHints } from '../../../src/core/reading/wordHints.js';
import { NAME_KIND } from '../../../src/core/split/names.js';
import { parseMarkup, plainText } from '../../../src/core/text/markup.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { readTable } from '../course/readTable.js';

const NAME = '-';
const LABELLED = /^([^=]+)=([^、。！？]+)(.*)$/;

/** What stands for any name of a kind. */
const SLOTS = { SURNAME: NAME_KIND.surname, GIVEN: NAME_KIND.given, PLACE: NAME_KIND.place };
const SLOT = new RegExp(Object.keys(SLOTS).join('|'), 'g');
const FILLINGS = 100;
const REPEATS = 4;
const RAREST_NAME = 7;

/** The sentences are few, so each comes several times, and one with slots many times. @param {string[]} sentences @param {Name[]} names */
function withNames(sentences, names) {
  const random = seededRandom(1);
  const usable = names.filter(
    ({ text, rarity, reading }) => reading && rarity <= RAREST_NAME && /^[一-鿿]+$/.test(text),
  );
  const byKind = _.groupBy(usable, 'kind');
  /** @param {string} slot */
  function fill(slot) {
    const kind = SLOTS[/** @type {keyof typeof SLOTS} */ (slot)];
    const { text, reading } = byKind[kind][Math.floor(random() * byKind[kind].length)];
    // A place may have an entry, which is then better than the bare name.
    return kind === NAME_KIND.place ? `${text}[${reading}]` : `${text}=${NAME}`;
  }
  const canFill = Object.values(SLOTS).every((kind) => byKind[kind]);
  return sentences.flatMap((sentence) =>
    sentence.match(SLOT)
      ? _.times(canFill ? FILLINGS : 0, () => sentence.replace(SLOT, fill))
      : _.times(REPEATS, () => sentence),
  );
}

/**
 * The sentences that are written for the splitter alone. content/splitting/README.md describes them.
 * @param {string} contentDir @param {Name[]} names
 * @returns {{ words: { markup: string, label?: string, rest: string }[] }[]}
 */
function readSplittingSentences(contentDir, names) {
  const path = join(contentDir, 'splitting', 'sentences.tsv');
  if (!existsSync(path)) return [];
  const sentences = _.map(readTable(path, ['sentence']).rows, 'sentence');
  return withNames(sentences, names).map((sentence) => ({
    words: sentence.split(' ').map((word) => {
      const [, markup = word, label, rest = ''] = LABELLED.exec(word) ?? [];
      return { markup, label, rest };
    }),
  }));
}

/**
 * Each as segments, with a pin for each label. A label is a spelling, and may be of several entries.
 * @param {LoadedContent} content @param {Name[]} names
 */
export function splittingSentences({ contentDir, entries }, names) {
  const sentences = readSplittingSentences(contentDir, names);
  const labels = new Set(sentences.flatMap(({ words }) => _.map(words, 'label')));
  const labelled = entries.flatMap((entry) =>
    _.uniq([entry.headword, ..._.map(entry.spellings, 'text')])
      .filter((text) => labels.has(text))
      .map((text) => ({ text, id: entry.id })),
  );
  const byLabel = Map.groupBy(labelled, ({ text }) => text);
  return sentences.map(({ words }) => {
    let end = 0;
    const known = words.flatMap(({ markup, label, rest }) => {
      const { length } = plainText(parseMarkup(markup).flat());
      const start = end;
      end += length + rest.length;
      const ids = label === NAME ? [null] : _.map(byLabel.get(label ?? ''), 'id');
      return ids.length ? { start, end: start + length, ids } : [];
    });
    const text = words.map(({ markup, rest }) => markup + rest).join(' ');
    return { segments: withWordHints(parseMarkup(text)), known };
  });
}
