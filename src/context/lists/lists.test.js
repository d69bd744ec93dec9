import _ from 'lodash';
import { startWithCards } from '../../../testing/phoneApp.js';
import { WHOLE_DECK } from '../../core/deck/filter.js';
import { wordItem } from '../../core/item.js';
import { listCards } from '../../data/learner/deckList.js';
import { getListCards, getLists } from '../../data/learner/lists.js';
import { countQueue, getTodaysCards } from '../../data/learner/queue.js';
import { readDeckCount, readDeckIds } from '../deck/deckReads.js';
import { addToList, deleteList, removeFromList, renameList } from './listActions.js';

const TABERU = wordItem(1358280);
const NAME = "Ken's 100%";

let app;
beforeEach(async () => {
  app = await startWithCards('2027-03-01 09:00', 'android');
});

const sizeOf = async (filter) =>
  (await readDeckCount(app.databases, { ...WHOLE_DECK, ...filter })).count;

test('a list takes cards and words once each, in order, and its cards outlive it', async () => {
  const { learner } = app.databases;
  const before = await sizeOf({});
  const deckIds = _.map(await readDeckIds(app.databases, WHOLE_DECK), 'deckId').slice(0, 2);
  await app.dispatch(addToList(NAME, { deckIds }));
  await app.dispatch(addToList(NAME, { items: [TABERU] }));
  await app.dispatch(addToList(NAME, { items: [TABERU] }));
  const [{ id }] = await getLists(learner);
  expect(await sizeOf({ listId: id })).toBe(3);
  expect((await getListCards(learner, id)).at(-1)).toMatchObject({ headword: '食べる' });
  expect(await getListCards(learner, id, { most: 2, isShuffled: true })).toHaveLength(2);

  await app.dispatch(removeFromList(id, deckIds));
  await app.dispatch(renameList(id, 'Food'));
  expect(await getLists(learner)).toEqual([{ id, name: 'Food', size: 1 }]);

  await app.dispatch(deleteList(id));
  expect(await getLists(learner)).toEqual([]);
  expect(await sizeOf({})).toBe(before + 1);
});

test('a list is shown in the order in which it is played and exported', async () => {
  const { learner } = app.databases;
  const deckIds = _.map(await readDeckIds(app.databases, WHOLE_DECK), 'deckId').sort(
    (a, b) => a - b,
  );
  await app.dispatch(addToList(NAME, { deckIds: deckIds.slice(2, 5) }));
  await app.dispatch(addToList(NAME, { deckIds: deckIds.slice(0, 2) }));
  const [{ id }] = await getLists(learner);
  const selection = { ...WHOLE_DECK, listId: id, levelItems: null, foundWords: [], ...app.counts };
  const shown = _.map(await listCards(learner, selection, 50), 'deckId');
  expect(shown).toEqual([...deckIds.slice(2, 5), ...deckIds.slice(0, 2)]);
  expect(shown).toEqual(_.map(await getListCards(learner, id), 'deckId'));
});

test('the cards to play for today keep to the limit of new ones', async () => {
  const { learner } = app.databases;
  const counts = await countQueue(learner, Date.now(), 3, { ways: ['recognise'] });
  expect(await getTodaysCards(learner, counts, 150)).toHaveLength(3);
});
