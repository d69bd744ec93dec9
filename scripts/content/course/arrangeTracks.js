/** @import { Lesson } from '../../../src/core/lessons/lesson.js' */
/** @import { LoadedContent } from '../loadContent.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { plainText } from '../../../src/core/text/markup.js';
import { withGrammar } from '../grammar/placeGrammar.js';
import { addKanjiLessons, toBuildLesson } from '../kanji/addKanjiLessons.js';

/** @typedef {Pick<Lesson, 'id' | 'type' | 'title' | 'preview'> & { keys: string[] }} BuildLesson */

const WORDS_IN_A_PREVIEW = 4;

/**
 * Each track's lessons, in order.
 * @param {Pick<LoadedContent, 'course' | 'grammar'>} content
 * @returns {Record<string, BuildLesson[]>}
 */
export function arrangeTracks(content) {
  const { course, grammar } = content;
  const vocabulary = course.wordLessons.map(({ id, title, level, words }) => ({
    id,
    type: /** @type {const} */ ('vocab'),
    title,
    level,
    preview: _.map(words, 'writing').slice(0, WORDS_IN_A_PREVIEW),
    keys: words.map((word) => String(word.id)),
  }));
  const phrases = course.phraseLessons.map(({ id, title, phrases }) => ({
    id,
    type: /** @type {const} */ ('phrases'),
    title,
    preview: [plainText(phrases[0].words.flat())],
    keys: _.map(phrases, 'id'),
  }));
  const byId = _.keyBy(
    [...vocabulary, ...phrases, ...course.kanji.lessons.map(toBuildLesson)],
    'id',
  );
  return {
    ...Object.fromEntries(
      LEVELS.map((level) => [
        level,
        withGrammar(
          addKanjiLessons(_.filter(vocabulary, { level }), course.kanji.lessons),
          level,
          grammar,
        ),
      ]),
    ),
    JFT: withGrammar(
      course.jftLessonIds.map((id) => byId[id]),
      'JFT',
      grammar,
    ),
  };
}
