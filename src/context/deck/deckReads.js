import { dayOf } from '../../core/days.js';
import { wordItem } from '../../core/item.js';
import { getLessons } from '../../data/content/lessons.js';
import { searchAnything } from '../../data/content/searchAnything.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getCard, getFurtherCards, getHistory } from '../../data/learner/cards.js';
import { countCards, listDeckIds, listCards } from '../../data/learner/deckList.js';
import { getForecast } from '../../data/learner/forecast.js';
import { countItems } from '../../data/learner/known.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { DeckFilter } from '../../core/deck/filter.js'
 * @import { Item } from '../../core/item.js'
 * @import { StudyDay } from '../../data/learner/queue.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 */

const FORECAST_DAYS = 28;
const REVIEWS_SHOWN = 100;

/** All that a track teaches. @param {Databases['content']} content @param {Track} track */
export const readTrackItems = async (content, track) =>
  (await getLessons(content, track)).flatMap(({ items }) => items);

/** @param {Databases['content']} content @param {DeckFilter} filter */
async function selectionOf(content, filter) {
  const { results, byWord } = await searchAnything(content, filter.text);
  return {
    ...filter,
    levelItems: filter.level === 'all' ? null : await readTrackItems(content, filter.level),
    // A card is found by any spelling of its word, but not by being one word of a sentence.
    foundWords: byWord ? [] : results.map(({ id }) => wordItem(id)),
    day: dayOf(Date.now()),
  };
}

/** @param {Databases} databases @param {{ filter: DeckFilter, limit: number }} page */
export async function readDeckPage({ content, learner }, { filter, limit }) {
  const cards = await listCards(learner, await selectionOf(content, filter), limit);
  return { filter, cards, hasMore: cards.length === limit };
}

/** @param {Databases} databases @param {DeckFilter} filter */
export const readDeckCount = async ({ content, learner }, filter) => ({
  filter,
  count: await countCards(learner, await selectionOf(content, filter)),
});

/** @param {Databases} databases @param {DeckFilter} filter */
export const readDeckIds = async ({ content, learner }, filter) =>
  listDeckIds(learner, await selectionOf(content, filter));

/** @param {Databases} databases @param {Item} item */
export async function readCardWithHistory({ learner }, item) {
  const card = await getCard(learner, item);
  if (!card) return null;
  const further = await getFurtherCards(learner, card.deckId);
  return { card, further, history: await getHistory(learner, card.deckId, REVIEWS_SHOWN) };
}

/** @param {Databases} databases @param {Item[] | Track} scope */
export const readItemCounts = async ({ content, learner }, scope) =>
  countItems(learner, typeof scope === 'string' ? await readTrackItems(content, scope) : scope);

/**
 * What an item's own screen opens with, in one answer. `subject` is null for what the dictionary lacks.
 * @param {Databases} databases @param {Item} item
 */
export async function readItemPage({ content, learner }, item) {
  const [subjects, card] = await Promise.all([
    getSubjects(content, [item]),
    getCard(learner, item),
  ]);
  return { subject: subjects.at(0) ?? null, card };
}

/** @param {Databases} databases @param {StudyDay} studyDay */
export const readForecast = ({ learner }, { day, ways }) =>
  getForecast(learner, day, FORECAST_DAYS, ways);
