import { itemId } from '../../core/item.js';
import { playlistOf } from '../../core/listen/playlist.js';
import { plainlyShown } from '../../core/review/cardContent.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getListCards, getLists } from '../../data/learner/lists.js';
import { countQueue, getTodaysCards } from '../../data/learner/queue.js';
import { readLesson } from '../lessons/lessonReads.js';
import { defineQuery } from '../store/defineQuery.js';

/** @import { Databases } from '../store/store.js' */

/** About half an hour's listening. */
const MOST_CARDS = 150;

/** @param {Databases} databases @param {import('../../core/review/card.js').Card[]} cards */
async function linesOfCards({ content }, cards) {
  const subjects = new Map((await getSubjects(content, cards)).map((one) => [itemId(one), one]));
  return playlistOf(cards.map((card) => ({ card, subject: subjects.get(itemId(card)) ?? null })));
}

/**
 * A lesson's items, a list's, or else today's cards.
 * @param {Databases} databases
 * @param {{ lesson?: string, list?: number } & Pick<import('../../core/review/queue.js').QueueCounts, 'newPerDay' | 'ways'>} source
 */
async function readPlaylist(databases, { lesson, list, newPerDay, ways }) {
  if (list !== undefined) {
    const found = (await getLists(databases.learner)).find(({ id }) => id === list);
    const cards = await getListCards(databases.learner, list, { most: MOST_CARDS });
    return { title: found?.name ?? '', lines: await linesOfCards(databases, cards) };
  }
  if (lesson === undefined) {
    const counts = await countQueue(databases.learner, Date.now(), newPerDay, { ways });
    const cards = await getTodaysCards(databases.learner, counts, MOST_CARDS);
    return { title: 'Today’s cards', lines: await linesOfCards(databases, cards) };
  }
  const found = await readLesson(databases, lesson);
  const shown = found?.subjects.map(plainlyShown) ?? [];
  return { title: found?.lesson.title ?? '', lines: playlistOf(shown) };
}

/** It names no topic, since a list that is being played must not change. */
export const usePlaylist = defineQuery('playlist', readPlaylist);
