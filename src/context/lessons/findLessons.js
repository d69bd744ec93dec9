import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { itemId, wordItem } from '../../core/item.js';
import { fold } from '../../core/search/fold.js';
import { getCourse, getLessons } from '../../data/content/lessons.js';
import { searchAnything } from '../../data/content/searchAnything.js';
import { readSkippedLessons } from '../placement/skipped.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/** Further down a search's results, the words only resemble the query. */
const WORDS_LOOKED_FOR = 3;
const MOST_LESSONS = 30;

/**
 * The lessons of any level that have the text in their title, or teach what it finds.
 * @param {import('../store/store.js').Databases} databases
 * @param {{ text: string, track: import('../../core/lessons/tracks.js').Track, found: import('../../core/item.js').Item[] }} search
 *   `track` goes first. `found` are the text's grammar points and phrases.
 */
export async function findLessons(databases, { text, track, found }) {
  const { content, learner } = databases;
  const [{ results }, course, ofJft, progress, skipped] = await Promise.all([
    searchAnything(content, text),
    getCourse(content),
    getLessons(content, 'JFT'),
    readCourseProgress(learner),
    readSkippedLessons(databases),
  ]);
  const wanted = [
    itemId({ kind: 'kanji', key: text.trim() }),
    ...results.slice(0, WORDS_LOOKED_FOR).map(({ id }) => itemId(wordItem(id))),
    ...found.map(itemId),
  ];
  const lessons = uniqBy(
    sortBy([...course, ...ofJft], (lesson) => lesson.track !== track),
    'id',
  );
  const start = ` ${fold(text)}`;
  const matches = [
    ...lessons.filter(({ title }) => ` ${fold(title)}`.includes(start)),
    ...wanted.flatMap((id) =>
      lessons.filter(({ items }) => items.some((item) => itemId(item) === id)),
    ),
  ];
  const shown = uniqBy(matches, 'id').slice(0, MOST_LESSONS);
  return withStatus(learner, shown, progress, skipped);
}
