/** @import { Track } from '../../../src/core/lessons/tracks.js' */
/** @import { Database } from '../../../src/data/database.js' */
/** @import { Course } from '../course/readCourse.js' */
/** @import { Tokenize } from '../furigana/tokenizer.js' */
/** @import { Grammar } from './readGrammar.js' */
import { join } from 'node:path';
import _ from 'lodash';
import { findPatterns, indexSigns } from '../../../src/core/grammar/findPatterns.js';
import { LEVELS } from '../../../src/core/levels.js';
import { plainText } from '../../../src/core/text/markup.js';
import { splitText } from '../../../src/data/content/splitText.js';
import { readTable } from '../course/readTable.js';
import { JFT_LEVELS, withGrammar } from './placeGrammar.js';
import { tokenPattern } from './tokenPatterns.js';

/** @typedef {{ contentDir: string, course: Course, grammar: Grammar, db: Database, tokenize: Tokenize }} Material */

export const TRACKS_CHECKED = /** @type {const} */ (['N5', 'N4', 'JFT']);
const MOST_PERCENT_EARLY = 5;
/** A greeting is learnt whole, long before its grammar. */
const GREETINGS = 'n5-greetings';

/** The tests of uses.tsv, by point. @param {string} contentDir */
function readUses(contentDir) {
  const { rows } = readTable(join(contentDir, 'grammar/uses.tsv'), ['point', 'tokens'], ['tokens']);
  return rows.map(({ point, tokens, place }) => ({
    point,
    tokens,
    place,
    isIn: tokenPattern(tokens),
  }));
}

/**
 * The N5 and N4 word sentences, each with the points that it uses: those of uses.tsv, and harder
 * ones by their signs.
 * @param {Material} material
 */
export async function findUses({ contentDir, course, grammar, db, tokenize }) {
  const uses = readUses(contentDir);
  const signs = indexSigns(grammar.points.filter(({ level }) => !JFT_LEVELS.includes(level)));
  const sentences = [];
  for (const lesson of course.wordLessons.filter(({ level }) => JFT_LEVELS.includes(level))) {
    for (const { words, pos, place } of lesson.words) {
      const isGreeting = lesson.id === GREETINGS || ['int', 'exp'].includes(pos[0]);
      // What is left of a set greeting's sentence is still held to the rule.
      const segments = words.flat().filter(({ marked }) => !(marked && isGreeting));
      const text = plainText(segments);
      const tokens = tokenize(text);
      const points = _.union(
        _.map(
          uses.filter(({ isIn }) => isIn(tokens)),
          'point',
        ),
        _.map(findPatterns(text, await splitText(db, segments), signs), 'id'),
      );
      const whole = plainText(words.flat());
      sentences.push({
        lesson: lesson.id,
        place,
        text: whole,
        points: lesson.id === GREETINGS ? [] : points,
      });
    }
  }
  return sentences;
}

/** A track without its kanji lessons. @param {Track} track @param {Pick<Material, 'course' | 'grammar'>} material */
export function lessonsOf(track, { course, grammar }) {
  const ids =
    track === 'JFT'
      ? course.jftLessonIds
      : _.map(_.filter(course.wordLessons, { level: track }), 'id');
  return withGrammar(
    ids.map((id) => ({ id })),
    track,
    grammar,
  );
}

/**
 * The sentences of a track's word lessons, each with the points that it uses before their lessons.
 * @param {Awaited<ReturnType<typeof findUses>>} sentences @param {Track} track @param {Material} material
 */
export function earlyUses(sentences, track, { course, grammar }) {
  const easier = track === 'JFT' ? [] : LEVELS.slice(0, LEVELS.indexOf(track));
  const untaught = new Set(
    _.map(
      grammar.points.filter(({ level }) => !easier.includes(level)),
      'id',
    ),
  );
  const byLesson = _.groupBy(sentences, 'lesson');
  return lessonsOf(track, { course, grammar }).flatMap((lesson) => {
    if ('keys' in lesson) lesson.keys.forEach((id) => untaught.delete(id));
    return (byLesson[lesson.id] ?? []).map((sentence) => ({
      ...sentence,
      early: sentence.points.filter((id) => untaught.has(id)),
    }));
  });
}

/** Where order.tsv and uses.tsv name what is not there, or uses.tsv is blind to a point. @param {Material} material */
function tableFaults({ contentDir, course, grammar, tokenize }) {
  const uses = readUses(contentDir);
  const points = grammar.points.filter(({ level }) => JFT_LEVELS.includes(level));
  return [
    ...grammar.order.flatMap(({ lesson, before, jft, place }) => {
      const level = _.find(grammar.lessons, { id: lesson })?.level;
      return [
        !level && `${place}: no grammar lesson is ${lesson}`,
        before !== '' &&
          !_.some(course.wordLessons, { id: before, level }) &&
          `${place}: no word lesson of its level is ${before}`,
        jft !== '' && !course.jftLessonIds.includes(jft) && `${place}: jft.tsv has no ${jft}`,
      ];
    }),
    ...points.map(({ id }) => !_.some(uses, { point: id }) && `uses.tsv has no row for ${id}`),
    ...uses.map(({ point, tokens, place, isIn }) => {
      const own = _.find(points, { id: point })?.sentences;
      if (!own) return `${place}: no N5 or N4 point is ${point}`;
      const isSeen = own.some(({ words }) => isIn(tokenize(plainText(words.flat()))));
      return tokens !== '' && !isSeen && `${place}: it fits none of the sentences of ${point}`;
    }),
  ];
}

/**
 * Checks that the word lessons of N5 and N4 lean on little that has not been taught.
 * @param {Material} material
 * @returns {Promise<{ figures: string, faults: (string | false)[], list: string[] }>}
 */
export async function checkOrder(material) {
  const sentences = await findUses(material);
  const tracks = TRACKS_CHECKED.map((track) => {
    const all = earlyUses(sentences, track, material);
    const early = all.filter((sentence) => sentence.early.length);
    return { track, early, percent: (100 * early.length) / all.length, count: all.length };
  });
  const shares = tracks.map(
    ({ track, early, count, percent }) =>
      `${track} ${early.length} of ${count} (${percent.toFixed(1)}%)`,
  );
  return {
    figures: `word sentences that use a pattern before its lesson: ${shares.join(', ')}`,
    faults: [
      ...tableFaults(material),
      ...tracks.map(
        ({ track, percent }) =>
          track !== 'JFT' &&
          percent > MOST_PERCENT_EARLY &&
          `${track} may have ${MOST_PERCENT_EARLY}%`,
      ),
    ],
    list: tracks.flatMap(({ track, early }) =>
      early.map((one) => [track, one.place, one.text, one.early.join(' ')].join('\t')),
    ),
  };
}
