/** @import { Level } from '../../../../src/core/levels.js' */
/** @import { Course } from '../../course/readCourse.js' */
/** @import { Characters } from '../../sources/readSources.js' */
/** @import { KanjiCourse, KanjiLesson } from '../readKanjiCourse.js' */
import _ from 'lodash';
import { LEVELS } from '../../../../src/core/levels.js';
import { joyoIn } from '../joyo.js';
import { kanjiLevels, wordsByKanji } from '../kanjiLevels.js';

const LESSON_SIZE = { fewest: 8, most: 12 };
const LONGEST_TITLE = 28;
/** The first two levels stay near what their exams ask, though their words use far more kanji. */
const MOST_KANJI = { N5: 120, N4: 250 };
/** So a jōyō kanji may come this many levels after the first word that needs it, and no later. */
const LONGEST_WAIT = 2;

/** @param {Level | undefined} level One that is not taught comes last. */
const rankOf = (level) => (level ? LEVELS.indexOf(level) : Infinity);

/** @param {Course} course */
function lessonFaults({ wordLessons, kanji: { lessons } }) {
  const places = lessons.map(({ after }) => _.findIndex(wordLessons, { id: after }));
  const firstOfTheirTitle = _.uniqBy(lessons, 'title');
  return lessons.flatMap((lesson, at) =>
    _.compact([
      !_.inRange(lesson.kanji.length, LESSON_SIZE.fewest, LESSON_SIZE.most + 1) &&
        `it has ${lesson.kanji.length} kanji`,
      lesson.title.length > LONGEST_TITLE && `its title has over ${LONGEST_TITLE} characters`,
      !firstOfTheirTitle.includes(lesson) && `it repeats the title "${lesson.title}"`,
      places[at] < places[at - 1] && 'the course teaches it before the row above',
    ]).map((fault) => `${lesson.place}: ${fault}`),
  );
}

/** @param {string} track @param {KanjiLesson[]} lessons In its order. @param {KanjiCourse['pages']} pages */
const lateParts = (track, lessons, pages) =>
  lessons.flatMap(({ kanji, level, place }, at) => {
    const later = _.flatMap(_.filter(lessons.slice(at + 1), { level }), 'kanji');
    return kanji.flatMap((whole) =>
      _.intersection(pages.get(whole)?.parts, later).map(
        (part) => `${place}: ${track} teaches ${whole} before its part ${part}`,
      ),
    );
  });

/** @param {Course} course @param {Characters} characters */
function levelFaults(course, characters) {
  const levels = kanjiLevels({ course });
  const uses = wordsByKanji(course.words, ({ writing }) => writing);
  const joyo = joyoIn(characters.kanji);
  const counts = _.countBy([...levels.values()]);
  return _.compact([
    ..._.difference([...uses.keys()], [...levels.keys()], joyo).map(
      (character) => `${character} has no lesson, and ${uses.get(character)?.[0].writing} needs it`,
    ),
    ..._.difference([...levels.keys()], [...uses.keys()], joyo).map(
      (character) => `${character} is taught, but is no jōyō kanji and is in no course word`,
    ),
    ...joyo.map((character) => {
      const [level, first] = [levels.get(character), uses.get(character)?.[0]];
      if (!level) return `the jōyō kanji ${character} has no lesson`;
      const isLate = first && rankOf(level) > rankOf(first.level) + LONGEST_WAIT;
      return isLate && `${character} waits until ${level}, and ${first.writing} is ${first.level}`;
    }),
    ...[...characters.levels].map(
      ([character, listed]) =>
        listed in MOST_KANJI &&
        rankOf(levels.get(character)) > rankOf(listed) &&
        `${character} is listed for ${listed}, and is taught later`,
    ),
    ...Object.entries(MOST_KANJI).map(
      ([level, most]) => counts[level] > most && `${level} has over ${most} kanji`,
    ),
  ]).map((fault) => `lessons.tsv: ${fault}`);
}

/** Where the kanji lessons break their rules. @param {Course} course @param {Characters} characters */
export function kanjiLessonFaults(course, characters) {
  const { lessons, pages } = course.kanji;
  const inJft = course.jftLessonIds.flatMap((id) => _.filter(lessons, { id }));
  return [
    ...lessonFaults(course),
    ...lateParts('its level', lessons, pages),
    ...lateParts('JFT Basic', inJft, pages),
    ...levelFaults(course, characters),
  ];
}
