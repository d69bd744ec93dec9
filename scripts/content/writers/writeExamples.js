import _ from 'lodash';
import { packSegments } from '../../../src/core/text/segments.js';
import { chooseExamples } from '../examples/chooseExamples.js';
import { splitterOf } from '../split/splitterOf.js';
import { writeTable } from './writeTable.js';

/** Wider than the reader's, since an example is taken for certain. */
const DOUBT_MARGIN = 5;

/** Tatoeba's sentences. @type {import('./writeTable.js').Writer} */
export function writeExamples(db, content) {
  const examplesById = chooseExamples(content, splitterOf(db, DOUBT_MARGIN));
  // Tatoeba numbers similar sentences alike, so this order compresses best.
  const sentences = _.sortBy(_.uniq([...examplesById.values()].flat()), 'tatoebaId');
  const sentenceIds = new Map(sentences.map((sentence, id) => [sentence, id]));
  writeTable(
    db,
    'sentence',
    '(id INTEGER PRIMARY KEY, segments TEXT, translation TEXT, spoken TEXT, tatoeba_id INTEGER)',
    sentences.map(({ segments, translation, tatoebaId }, id) => {
      return [
        id,
        packSegments(segments),
        translation,
        content.speech.sentence(segments),
        tatoebaId,
      ];
    }),
  );
  writeTable(
    db,
    'example',
    '(entry_id INTEGER, position INTEGER, sentence_id INTEGER, PRIMARY KEY (entry_id, position)) WITHOUT ROWID',
    [...examplesById].flatMap(([entryId, examples]) =>
      examples.map((example, position) => [entryId, position, Number(sentenceIds.get(example))]),
    ),
  );
}
