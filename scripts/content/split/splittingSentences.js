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

export const NAME = '-';
const LABELLED = /^([^=]+)=([^、。！？]+)(.*)$/;

/** What stands for any name of a kind. */
const SLOTS = { SURNAME: NAME_KIND.surname, GIVEN: NAME_KIND.given, PLACE: NAME_KIND.place };
const NUMBER = 'NUMBER';
const SLOT = new RegExp([...Object.keys(SLOTS), NUMBER].join('|'), 'g');
const LARGEST_NUMBER = 30;
const FILLINGS = 70;
const CUT_ONE_IN = 7;
const RAREST_NAME = 7;

/** A sentence with slots comes many times. @param {string[]} sentences @param {Name[]} names */
function withNames(sentences, names) {
  const random = seededRandom(1);
  const usable = names.filter(
    ({ text, rarity, reading }) => reading && rarity <= RAREST_NAME && /^[一-鿿]+$/.test(text),
  );
  const byKind = _.groupBy(usable, 'kind');
  /** @param {string} slot */
  function fill(slot) {
    if (slot === NUMBER) return String(Math.ceil(random() * LARGEST_NUMBER));
    const kind = SLOTS[/** @type {keyof typeof SLOTS} */ (slot)];
    const { text, reading } = byKind[kind][Math.floor(random() * byKind[kind].length)];
    // A place may have an entry, which is then better than the bare name.
    return kind === NAME_KIND.place ? `${text}[${reading}]` : `${text}=${NAME}`;
  }
  const canFill = Object.values(SLOTS).every((kind) => byKind[kind]);
  return sentences.flatMap((sentence) =>
    sentence.match(SLOT)
      ? _.times(canFill ? FILLINGS : 0, () => ({
          sentence: sentence.replace(SLOT, fill),
          isFilled: true,
        }))
      : { sentence, isFilled: false },
  );
}

/** content/splitting/README.md describes the notation. @param {string} sentence */
export const labelledWords = (sentence) =>
  sentence.split(' ').map((word) => {
    const [, markup = word, label, rest = ''] = LABELLED.exec(word) ?? [];
    return { markup, labels: label?.split('|') ?? [], rest };
  });

/** People also search for the start of a sentence, and paste one: 15日夜. @param {ReturnType<typeof labelledWords>} words */
function openingOf(words) {
  const last = words.findLastIndex(({ markup, labels }) => labels.length || markup.includes('['));
  if (last < 1 || last === words.length - 1) return null;
  const { markup, labels } = words[last];
  return [...words.slice(0, last), { markup: markup.replace(/、$/, ''), labels, rest: '' }];
}

/** The sentences that are written for the splitter alone. @param {string} contentDir @param {Name[]} names */
function readSplittingSentences(contentDir, names) {
  const path = join(contentDir, 'splitting', 'sentences.tsv');
  if (!existsSync(path)) return [];
  const sentences = _.map(readTable(path, ['sentence']).rows, 'sentence');
  return withNames(sentences, names).flatMap(({ sentence, isFilled }, at) => {
    const words = labelledWords(sentence);
    const opening = openingOf(words);
    if (isFilled)
      return { words: (at % CUT_ONE_IN === 0 && opening) || words, isKey: false, isFilled };
    const whole = { words, isKey: true, isFilled };
    return opening ? [whole, { words: opening, isKey: false, isFilled }] : whole;
  });
}

/**
 * Each as segments, with a pin for each label. A label is a spelling, and may be of several entries.
 * @param {LoadedContent} content @param {Name[]} names
 */
export function splittingSentences({ contentDir, entries }, names) {
  const sentences = readSplittingSentences(contentDir, names);
  const labels = new Set(sentences.flatMap(({ words }) => _.flatMap(words, 'labels')));
  const labelled = entries.flatMap((entry) =>
    _.uniq([entry.headword, ..._.map(entry.spellings, 'text')])
      .filter((text) => labels.has(text))
      .map((text) => ({ text, id: entry.id })),
  );
  const byLabel = Map.groupBy(labelled, ({ text }) => text);
  return sentences.map(({ words, ...kind }) => {
    let end = 0;
    const known = words.flatMap(({ markup, labels: given, rest }) => {
      const { length } = plainText(parseMarkup(markup).flat());
      const start = end;
      end += length + rest.length;
      const ids = given.flatMap((label) =>
        label === NAME ? null : _.map(byLabel.get(label), 'id'),
      );
      return ids.length ? { start, end: start + length, ids } : [];
    });
    const text = words.map(({ markup, rest }) => markup + rest).join(' ');
    return { segments: withWordHints(parseMarkup(text)), known, ...kind };
  });
}
