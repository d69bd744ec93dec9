/** @import { LoadedContent } from '../loadContent.js' */
/** @import { FindStyles } from './lastWord.js' */
/** @import { CoursePoint } from './readGrammar.js' */
import _ from 'lodash';
import { packAnswers } from '../../../src/core/grammar/storedAnswers.js';
import { writeTable } from '../writers/writeTable.js';
import { fairAnswers } from './fairAnswers.js';
import { styleFinder } from './lastWord.js';

/** @param {CoursePoint} point @param {Set<string>} ids @param {LoadedContent['speech']} speech @param {FindStyles} findStyles */
const pageOf = ({ attaches, explanation, confused, sentences }, ids, speech, findStyles) => ({
  attaches,
  explanation,
  confused: confused.flatMap(({ id, difference }) => (ids.has(id) ? { id, difference } : [])),
  sentences: sentences.map((row) => ({
    markup: row.sentence,
    translation: row.translation,
    spoken: speech.sentence(row.words.flat()) ?? undefined,
    cue: row.cue,
    ...packAnswers(fairAnswers(row, findStyles)),
    wrong: row.wrong,
  })),
});

/**
 * The pages stand apart, so that reading every pattern for a search touches little of the file.
 * @type {import('../writers/writeTable.js').Writer}
 */
export function writeGrammar(db, content) {
  const points = _.uniqBy(content.grammar.points, 'id');
  const ids = new Set(_.map(points, 'id'));
  const findStyles = styleFinder(content.course.words, content.tokenize);
  writeTable(
    db,
    'grammar_point',
    '(number INTEGER PRIMARY KEY, id TEXT UNIQUE, level TEXT, pattern TEXT, meaning TEXT, found_by TEXT)',
    points.map(({ id, level, pattern, meaning, spellings, names, signs }, number) => {
      return [number, id, level, pattern, meaning, JSON.stringify({ spellings, names, signs })];
    }),
  );
  writeTable(
    db,
    'grammar_page',
    '(number INTEGER PRIMARY KEY, page TEXT)',
    points.map((point, number) => [
      number,
      JSON.stringify(pageOf(point, ids, content.speech, findStyles)),
    ]),
  );
}
