// Checks the full dictionary in build/ against its sources and reference data. See docs/content.md.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import _ from 'lodash';
import { LEVELS } from '../../src/core/levels.js';
import { unpackSegments } from '../../src/core/text/segments.js';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { getAccents } from '../../src/data/content/pitch.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { buildPaths, readBuildInputs } from './buildFolder.js';
import { readingJudge } from './checks/course/allowedReadings.js';
import { checkCourse } from './checks/course/checkCourse.js';
import { checkTestContent } from './checks/course/checkTestContent.js';
import { checkDepartures } from './checks/course/checkDepartures.js';
import { courseGrader } from './checks/course/gradeWords.js';
import { measureFurigana } from './checks/measureFurigana.js';
import { report } from './checks/report.js';
import { checkExams } from './exams/checkExams.js';
import { builtSplitter } from './exams/namedPapers.js';
import { ALL_PAPERS } from './exams/readExams.js';
import { loadTokenizer } from './furigana/tokenizer.js';
import { CONTENT_DIR, readCourse } from './course/readCourse.js';
import { checkKanji } from './kanji/checks/checkKanji.js';
import { checkGrammar } from './grammar/checkGrammar.js';
import { checkOrder } from './grammar/checkOrder.js';
import { styleFinder } from './grammar/lastWord.js';
import { readGrammar } from './grammar/readGrammar.js';
import { checkReadings } from './readings/checkReadings.js';
import { SOURCES } from './sources/catalogue.js';
import { chooseSources } from './sources/chooseSources.js';
import { readJmdict } from './sources/readJmdict.js';
import { readCharacters, readSources } from './sources/readSources.js';

const BUILD_DIR = 'build';
const MOST_MEGABYTES = { plain: 85, gzipped: 38 };
const LEAST_PERCENT = { agreement: 99.3, coverage: 95, atLevel: 90, accents: 94 };

const sourcesDir = chooseSources(process.env.CONTENT_SOURCES).origin?.dir;
const checksDir = process.env.CONTENT_CHECKS;
if (!sourcesDir || !checksDir || readBuildInputs(BUILD_DIR)?.kind !== 'full') {
  console.error(
    'Build the full dictionary first, keep CONTENT_SOURCES as it was for that build, and set CONTENT_CHECKS to the folder of reference data.',
  );
  process.exit(1);
}

const { database } = buildPaths(BUILD_DIR);
const db = openNodeDatabase(database, { readOnly: true });
const { jmdict, listed } = await readSources(sourcesDir, SOURCES);

const { entryCount, dictionaryDate } = await getContentInfo(db);
report(`dictionary: ${entryCount} entries, dated ${dictionaryDate}`, [
  entryCount < jmdict.entries.length && `JMdict has ${jmdict.entries.length} entries`,
  (!dictionaryDate || dictionaryDate !== jmdict.date) && `JMdict is dated ${jmdict.date}`,
]);

const course = readCourse(CONTENT_DIR);
report(
  `course: ${course.words.length} words, ${course.phrases.length} phrases, ${course.pictures.size} pictures`,
  [...checkCourse(course, jmdict.entries), ...checkDepartures(CONTENT_DIR, course, listed)],
);

const accents = await getAccents(db, _.map(course.words, 'id'));
const withAccent = (100 * accents.size) / course.words.length;
report(`pitch: ${withAccent.toFixed(1)}% of the course's words have an accent`, [
  !(withAccent >= LEAST_PERCENT.accents) && `${LEAST_PERCENT.accents}% must`,
]);

report(
  'tests: notices, and phrases that are close',
  checkTestContent(CONTENT_DIR, course, jmdict.entries),
);

const characters = await readCharacters(sourcesDir, SOURCES);
report(
  `kanji: ${course.kanji.pages.size} pages in ${course.kanji.lessons.length} lessons`,
  (await checkKanji(course, jmdict.entries, characters)).faults,
);

const tokenize = await loadTokenizer();
const grade = courseGrader(course, jmdict.entries, tokenize);
for (const level of LEVELS) {
  const graded = _.filter(course.words, { level }).map(({ words }) => grade(words, level));
  const [known, unknown] = ['known.length', 'unknown.length'].map((path) => _.sumBy(graded, path));
  const percent = (100 * known) / (known + unknown);
  report(
    `${level}: ${graded.length} words in ${_.filter(course.wordLessons, { level }).length} lessons; ${percent.toFixed(1)}% of their sentences' other words are at or below the level`,
    [!(percent >= LEAST_PERCENT.atLevel) && `${LEAST_PERCENT.atLevel}% must be`],
  );
}

const grammar = readGrammar(CONTENT_DIR);
const isAllowed = readingJudge(jmdict.entries);
const judges = { isAllowed, grade, findStyles: styleFinder(course.words, tokenize) };
for (const level of LEVELS) report(...checkGrammar(grammar, level, judges));
const order = await checkOrder({ contentDir: CONTENT_DIR, course, grammar, db, tokenize });
report(order.figures, order.faults);

report(...checkReadings(CONTENT_DIR, jmdict.entries, grade));

const content = { contentDir: CONTENT_DIR, course, grammar, tokenize };
for (const { figures, faults } of checkExams(
  ALL_PAPERS,
  content,
  jmdict.entries,
  builtSplitter(),
)) {
  report(figures, faults);
}

/** @type {{ jp: string, reading: string }[]} */
const reference = parse(gunzipSync(readFileSync(join(checksDir, 'example-readings.tsv.gz'))), {
  columns: true,
  delimiter: '\t',
  quote: false,
});
const sentences = await db.query('SELECT segments FROM sentence');
const { compared, right, words, read } = measureFurigana(
  sentences.map(({ segments }) => unpackSegments(segments)),
  new Map(reference.map(({ jp, reading }) => [jp, reading])),
);
const coverage = (100 * read) / words;
const agreement = (100 * right) / compared;
report(
  `furigana: ${agreement.toFixed(2)}% of ${compared} sentences have no wrong reading, and ${coverage.toFixed(2)}% of their kanji words have one`,
  [
    !(coverage >= LEAST_PERCENT.coverage) && `${LEAST_PERCENT.coverage}% of words must have one`,
    !(agreement >= LEAST_PERCENT.agreement) &&
      `${LEAST_PERCENT.agreement}% of sentences must be right`,
  ],
);

const samplePath = join(checksDir, 'jmdict-publisher-sample.xml.gz');
const sample = await readJmdict(samplePath);
const entriesInSample = gunzipSync(readFileSync(samplePath)).toString().split('<entry>').length - 1;
report(`publisher's markup: ${sample.entries.length} entries, dated ${sample.date}`, [
  sample.entries.length !== entriesInSample && `the sample has ${entriesInSample} entries`,
  !sample.date && 'its date was not found',
  sample.entries.some(({ senses }) => senses.some(({ pos }) => !pos.length)) &&
    'a sense has no part of speech',
]);

const bytes = readFileSync(database);
const [plain, gzipped] = [bytes, gzipSync(bytes)].map(({ length }) => length / 1e6);
report(`size: ${plain.toFixed(1)} MB, and ${gzipped.toFixed(1)} MB gzipped`, [
  plain > MOST_MEGABYTES.plain && `the limit is ${MOST_MEGABYTES.plain} MB`,
  gzipped > MOST_MEGABYTES.gzipped && `the limit is ${MOST_MEGABYTES.gzipped} MB gzipped`,
]);
