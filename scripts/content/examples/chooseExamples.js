/** @import { Example } from '../../../src/core/entry.js' */
/** @import { LoadedContent } from '../loadEntries.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { LinkedSentence } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { isOffensive, studySenses } from '../../../src/core/entry.js';
import { sentenceAnnotator } from '../furigana/annotate.js';
import { isMild } from './isMild.js';

const MOST_EXAMPLES = 5;
const MOST_BORROWED = 2;
const LONGEST_FOR_STUDY = 40;

/** @param {Example} example */
const lacksReadings = ({ segments }) => !segments.some(({ reading }) => reading);

/**
 * Each entry's examples, best first: the course's sentence, then those fit for study in the order
 * of their senses, then the rest.
 * @param {Pick<LoadedContent, 'course' | 'entries' | 'uses' | 'tokenize'>} content
 * @returns {Map<number, Example[]>} By entry number. Entries may share an example.
 */
export function chooseExamples({ course, entries, uses, tokenize }) {
  const annotate = sentenceAnnotator(entries, tokenize);
  const courseWords = new Map(course.flatMap(({ words }) => words.map((word) => [word.id, word])));
  const offensive = new Set(
    entries.flatMap(({ sentences }) =>
      sentences.filter(({ sense }) => isOffensive(sense)).map(({ text }) => text),
    ),
  );

  const toExample = _.memoize(
    /** @param {LinkedSentence} sentence @returns {Example} */
    (sentence) => {
      const { text, translation, tatoebaId } = sentence;
      const forStudy =
        [...text].length <= LONGEST_FOR_STUDY && !offensive.has(text) && isMild(sentence);
      return { segments: annotate(text) ?? [{ text }], translation, tatoebaId, forStudy };
    },
    ({ text }) => text,
  );

  /** @param {BuildEntry} entry @returns {Example[]} */
  function fromCourse({ id }) {
    const word = courseWords.get(id);
    if (!word) return [];
    const { segments, translation } = word;
    return [{ segments, translation, tatoebaId: null, forStudy: true }];
  }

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
    return _.sortBy(_.filter(examples, 'forStudy'), lacksReadings).slice(0, MOST_BORROWED);
  }

  /** @type {Map<number, Example[]>} */
  const examplesById = new Map();
  for (const entry of entries) {
    const own = [...fromCourse(entry), ...linked(entry)];
    const needsOne = (entry.level || entry.common) && !own.some(({ forStudy }) => forStudy);
    const examples = _.uniq(needsOne ? [...own, ...borrowed(entry)] : own);
    const best = _.sortBy(examples, ({ forStudy }) => !forStudy).slice(0, MOST_EXAMPLES);
    if (best.length) examplesById.set(entry.id, best);
  }
  return examplesById;
}
