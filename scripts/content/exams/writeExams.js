import _ from 'lodash';
import { gapOf } from '../../../src/core/grammar/point.js';
import { TRACKS } from '../../../src/core/lessons/tracks.js';
import { kanjiIn } from '../../../src/core/text/japanese.js';
import { kanaText, plainText } from '../../../src/core/text/markup.js';
import { packPaper } from '../../../src/data/content/exams.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { kanjiLevels } from '../kanji/kanjiLevels.js';
import { readTestContent } from '../tests/readTestContent.js';
import { testWords } from '../tests/testWords.js';
import { writeTable } from '../writers/writeTable.js';
import { paperComposer } from './composePaper.js';
import { ALL_PAPERS, readExam } from './readExams.js';
import { spellingFoilChooser } from './spellingFoils.js';

const SEED = 1;

/**
 * Whether a word stands in its sentence just as it is written, with none of its kanji elsewhere.
 * @param {import('../course/readWordLesson.js').CourseWord} word
 */
function standsAlone({ writing, reading, words }) {
  const rest = plainText(words.flat().filter(({ marked }) => !marked));
  const kanji = kanjiIn(writing);
  return (
    plainText(gapOf(words)) === writing &&
    kanaText(gapOf(words)) === reading &&
    kanji.length > 0 &&
    !kanji.some((one) => rest.includes(one))
  );
}

/** The wrong readings are those of the quick tests, so those are written first. @type {import('../writers/writeTable.js').Writer} */
function writeAskableWords(db, content) {
  const { contentDir, course } = content;
  const askable = new Set(_.map(course.words.filter(standsAlone), 'id'));
  const misspell = spellingFoilChooser(
    content,
    readTestContent(contentDir).lookAlikeKanji,
    seededRandom(SEED),
  );
  const misread = db.prepare('SELECT readings FROM test_word WHERE entry_id = ?');
  const words = testWords(course, kanjiLevels(content))
    .filter(({ id, hasHardKanji }) => askable.has(id) && !hasHardKanji)
    .map((word) => ({
      ...word,
      wrong: {
        reading: misread.get(word.id)?.readings?.toString().split(' '),
        spelling: misspell(word),
      },
    }));
  const rows = TRACKS.flatMap((track) => {
    const own = words.filter(({ level, lesson }) =>
      track === 'JFT' ? course.jftLessonIds.includes(lesson) : level === track,
    );
    return /** @type {const} */ (['reading', 'spelling']).map((type) => {
      const asked = own.flatMap(({ id, wrong }) => (wrong[type] ? [[id, ...wrong[type]]] : []));
      return [track, type, JSON.stringify(asked)];
    });
  });
  writeTable(
    db,
    'exam_word',
    '(track TEXT, type TEXT, words TEXT, PRIMARY KEY (track, type))',
    rows,
  );
}

/** @type {import('../writers/writeTable.js').Writer} */
export function writeExams(db, content) {
  const compose = paperComposer(content, content.speech.sentence);
  const papers = ALL_PAPERS.flatMap((key) => {
    const written = readExam(content.contentDir, key);
    return written.length ? [[key.track, key.paper, packPaper(compose(key, written))]] : [];
  });
  writeTable(
    db,
    'exam_paper',
    '(track TEXT, paper INTEGER, sets TEXT, PRIMARY KEY (track, paper))',
    papers,
  );
  writeAskableWords(db, content);
}
