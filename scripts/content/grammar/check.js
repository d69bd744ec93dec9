// Usage: node scripts/content/grammar/check.js [N5 …] [--words]. See content/grammar/README.md.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { readingJudge } from '../checks/course/allowedReadings.js';
import { courseGrader } from '../checks/course/gradeWords.js';
import { report } from '../checks/report.js';
import { ContentError } from '../ContentError.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { JMDICT_FILE } from '../sources/catalogue.js';
import { chooseSources } from '../sources/chooseSources.js';
import { readJmdict } from '../sources/readJmdict.js';
import { checkGrammar, gradeSentences } from './checkGrammar.js';
import { styleFinder } from './lastWord.js';
import { readGrammar } from './readGrammar.js';

const { values: flags, positionals } = parseArgs({
  options: { words: { type: 'boolean' } },
  allowPositionals: true,
});

try {
  const named = positionals.map((name) => name.toUpperCase());
  const levels = LEVELS.filter((level) => !named.length || named.includes(level));
  if (levels.length < named.length) throw new ContentError(`The levels are ${LEVELS.join(', ')}.`);
  const sourcesDir = chooseSources(process.env.CONTENT_SOURCES).origin?.dir;
  if (!sourcesDir) throw new ContentError('The check needs JMdict. See docs/content.md.');

  const grammar = readGrammar(CONTENT_DIR);
  const { entries } = await readJmdict(join(sourcesDir, JMDICT_FILE));
  const tokenize = await loadTokenizer();
  const course = readCourse(CONTENT_DIR);
  const grade = courseGrader(course, entries, tokenize);
  const findStyles = styleFinder(course.words, tokenize);
  const isAllowed = readingJudge(entries);
  for (const level of levels) {
    report(...checkGrammar(grammar, level, { isAllowed, grade, findStyles }));
    if (!flags.words) continue;
    for (const { place, unknown } of gradeSentences(_.filter(grammar.points, { level }), grade)) {
      if (unknown.length) console.log(`     ${place}: above ${level}: ${unknown.join(' ')}`);
    }
  }
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
