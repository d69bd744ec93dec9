/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { LinkedSentence } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { isOffensive, studySenses } from '../../../src/core/dictionary/entry.js';
import { hasKanji } from '../../../src/core/text/markup.js';
import { sentenceAnnotator } from '../furigana/annotate.js';
import { isMild } from './isMild.js';

/** @typedef {{ segments: Segment[], translation: string, tatoebaId: number, isPlain: boolean }} Example */

const MOST_EXAMPLES = 5;
const MOST_BORROWED = 2;
const LONGEST_PLAIN = 40;

/** @param {Example} example */
const lacksReadings = ({ segments }) =>
  segments.some(({ text, reading }) => !reading && hasKanji(text));

/**
 * Each entry's examples, best first: the short and mild ones in the order of their senses, then the
 * rest.
 * @param {Pick<LoadedContent, 'entries' | 'uses' | 'tokenize'>} content
 * @param {import('../split/splitterOf.js').Split} split
 * @returns {Map<number, Example[]>} By entry number. Entries may share an example.
 */
export function chooseExamples({ entries, uses, tokenize }, split) {
  const annotate = sentenceAnnotator(entries, tokenize, split);
  const offensive = new Set(
    entries.flatMap(({ sentences }) =>
      sentences.filter(({ sense }) => isOffensive(sense)).map(({ text }) => text),
    ),
  );

  const toExample = _.memoize(
    /** @param {LinkedSentence} sentence @returns {Example} */
    (sentence) => {
      const { text, translation, tatoebaId } = sentence;
      const isPlain = [...text].length <= LONGEST_PLAIN && !offensive.has(text) && isMild(sentence);
      return { segments: annotate(text), translation, tatoebaId, isPlain };
    },
    ({ text }) => text,
  );

  /** @param {BuildEntry} entry */
  function linked(entry) {
    const senses = studySenses(entry);
    const inSenseOrder = _.sortBy(entry.sentences, ({ sense }) =>
      senses.includes(sense) ? senses.indexOf(sense) : senses.length,
    );
    return inSenseOrder.map(toExample);
  }

  /** Sentences that JMdict links to other words, and that use this one. @param {BuildEntry} entry */
  function borrowed({ id }) {
    const sentences = (uses.get(id) ?? []).filter((use) => use.certain).map((use) => use.sentence);
    const examples = _.sortBy(_.uniq(sentences), 'text.length').map(toExample);
    return _.sortBy(_.filter(examples, 'isPlain'), lacksReadings).slice(0, MOST_BORROWED);
  }

  /** @type {Map<number, Example[]>} */
  const examplesById = new Map();
  for (const entry of entries) {
    const own = linked(entry);
    const needsOne = entry.common && !entry.level && !own.some(({ isPlain }) => isPlain);
    const examples = _.uniq(needsOne ? [...own, ...borrowed(entry)] : own);
    const best = _.sortBy(examples, ({ isPlain }) => !isPlain).slice(0, MOST_EXAMPLES);
    if (best.length) examplesById.set(entry.id, best);
  }
  return examplesById;
}
