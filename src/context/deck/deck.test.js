import _ from 'lodash';
import { dump } from '../../../testing/learnerFile.js';
import { startApp, startWithCards } from '../../../testing/phoneApp.js';
import { dayOf } from '../../core/days.js';
import { WHOLE_DECK } from '../../core/deck/filter.js';
import { wordItem } from '../../core/item.js';
import { whatComesNext } from '../../core/review/advice.js';
import { isDeckEmpty } from '../../core/review/queue.js';
import { AGAIN, GOOD } from '../../core/review/schedule.js';
import { getFaces } from '../../data/content/faces.js';
import { importCards } from '../import/importActions.js';
import { readLesson } from '../lessons/lessonReads.js';
import { undoGrade } from '../review/reviewActions.js';
import { changeSettings } from '../settings/settingsActions.js';
import { addToDeck, removeFromDeck, resetToNew, setSuspended, writeNote } from './deckActions.js';
import {
  readCardWithHistory,
  readDeckCount,
  readDeckIds,
  readDeckPage,
  readForecast,
  readItemCounts,
} from './deckReads.js';
import { markKnown, unmarkKnown } from './knownActions.js';

const own = (headword, reading, meaning) => ({
  kind: 'own',
  key: headword,
  headword,
  reading,
  meaning,
});
const OWN = [
  own('ズンダ餅', 'ズンダもち', 'Zunda 100% cake'),
  own('あああ', 'あああ', "it's a_cry"),
];

describe.each(['android', 'ios'])('on %s', (os) => {
  let app;
  beforeEach(async () => (app = await startWithCards('2027-03-01 09:00', os)));

  const list = async (filter) =>
    (await readDeckPage(app.databases, { filter: { ...WHOLE_DECK, ...filter }, limit: 5000 }))
      .cards;
  const headwords = async (filter) => _.map(await list(filter), 'headword');
  const allIds = async () => _.map(await readDeckIds(app.databases, WHOLE_DECK), 'deckId');

  test('search takes either kana, romaji, English and notes, and wildcards as text', async () => {
    await app.dispatch(addToDeck(OWN));
    await app.dispatch(writeNote((await list())[0].deckId, ' From the Xylophone book '));
    for (const text of ['ずんだ', 'ｽﾞﾝﾀﾞ', 'ZUNDA', '餅', '%']) {
      expect(await headwords({ text })).toEqual(['ズンダ餅']);
    }
    expect(await headwords({ text: `${'あ'.repeat(3)}${' '.repeat(100)}x` })).toEqual([]);
    for (const text of ['aaa', 'xylophone', '_', "it's a_"]) {
      expect(await headwords({ text })).toEqual(['あああ']);
    }
  });

  test.each([
    ['kōhī', 'コーヒー'],
    ['koohii', 'コーヒー'],
    ['konnichiwa', 'こんにちは'],
    ['gak', '学校'],
    ['gakko', '学校'],
    ['tabemashita', '食べる'],
    ['zund', 'ズンダ餅'],
  ])('a search for %s finds %s, as the dictionary would', async (text, headword) => {
    const words = [1049180, 1206730, 1358280].map(wordItem);
    await app.dispatch(addToDeck([...OWN, ...(await getFaces(app.databases.content, words))]));
    expect(await headwords({ text })).toContain(headword);
    expect(await headwords({ text })).not.toContain('あああ');
  });

  test('each filter and order gives its cards', async () => {
    const lessonSize = (await list()).length;
    const missed = app.card;
    for (const time of ['09:20', '09:40', '10:00']) {
      await app.grade(AGAIN);
      await app.comeBackAt(`2027-03-01 ${time}`);
      // A card that is in front stays there.
      while (app.card.id !== missed.id) await app.grade(GOOD);
    }
    await app.dispatch(addToDeck(OWN));
    await app.dispatch(markKnown([OWN[0]]));
    await app.dispatch(setSuspended([(await list())[0].deckId], true));

    expect(await headwords({ status: 'missed' })).toEqual([missed.headword]);
    expect(await headwords({ status: 'due' })).toEqual([missed.headword]);
    expect(await headwords({ status: 'known' })).toEqual(['ズンダ餅']);
    expect(await headwords({ status: 'suspended' })).toEqual(['あああ']);
    expect(_.uniq(_.map(await list({ status: 'new' }), 'state'))).toEqual(['new']);
    expect(await headwords({ kind: 'own' })).toEqual(['あああ', 'ズンダ餅']);
    expect(await headwords({ kind: 'own', level: 'N5' })).toEqual([]);
    expect(await headwords({ level: 'N1' })).toEqual([]);
    expect(
      await readDeckCount(app.databases, { ...WHOLE_DECK, level: 'N5', kind: 'word' }),
    ).toMatchObject({ count: lessonSize });
    expect((await headwords({ order: 'missed' }))[0]).toBe(missed.headword);
    expect((await headwords({ order: 'reading' }))[0]).toBe('あああ');
    expect(_.at(await headwords({ order: 'due' }), 0, lessonSize + 1)).toEqual([
      missed.headword,
      'あああ',
    ]);
  });

  test('a deck of suspended cards offers none, is not empty, and resumes as it was', async () => {
    await app.grade(GOOD);
    const before = await dump(app.databases.learner);
    await app.dispatch(setSuspended(await allIds(), true));
    expect(app.card).toBeUndefined();
    expect(isDeckEmpty(app.counts)).toBe(false);
    expect(whatComesNext(app.counts)).toMatch(/All your cards are suspended/);
    await app.dispatch(setSuspended(await allIds(), false));
    expect(await dump(app.databases.learner)).toEqual(before);
  });

  test('a reset keeps the note and the history, and the last grade can no longer be undone', async () => {
    const { card } = app;
    await app.dispatch(writeNote(card.deckId, 'mine'));
    await app.grade(GOOD);
    await app.dispatch(resetToNew([card.deckId]));
    await app.dispatch(undoGrade());
    expect(await readCardWithHistory(app.databases, card)).toMatchObject({
      card: { state: 'new', reps: 0, intervalDays: 0, knownAt: null, note: 'mine', reviews: 1 },
      history: [{ grade: GOOD, day: '2027-03-01', newInterval: 1 }],
    });
    expect(app.counts.nextDueAt).toBeNull();
  });

  test('a known level skips the new queue, spreads out, counts as learnt, and is undone exactly', async () => {
    await app.grade(GOOD);
    const before = await dump(app.databases.learner);
    const { size } = await readItemCounts(app.databases, 'N5');

    expect(await app.dispatch(markKnown('N5'))).toHaveLength(size - 1);
    expect(app.counts).toMatchObject({ due: 0, newAvailable: 0, newWaiting: false });
    const perDay = Object.values(
      _.countBy(await list({ status: 'known' }), ({ dueAt }) => dayOf(dueAt)),
    );
    expect(perDay.length).toBeGreaterThanOrEqual(84);
    expect(_.max(perDay)).toBeLessThanOrEqual(20);
    const forecast = await readForecast(app.databases, app.counts);
    expect(await readItemCounts(app.databases, 'N5')).toEqual({
      size,
      unseen: 0,
      markable: 0,
      undoable: size - 1,
      learnt: size - 1,
    });
    expect(forecast.slice(0, 7)).toEqual([0, 1, 0, 0, 0, 0, 0]);
    expect(_.min(forecast.slice(7))).toBeGreaterThan(0);

    await app.dispatch(unmarkKnown('N5'));
    expect(await dump(app.databases.learner)).toEqual(before);
  });

  test.each([
    ['a level', () => 'N5'],
    ['a lesson', (subjects) => subjects],
  ])('undoing %s leaves the words that were marked before it', async (_name, scopeOf) => {
    const { subjects } = await readLesson(app.databases, 'n5-numbers');
    for (const word of subjects.slice(0, 3)) await app.dispatch(markKnown([word]));
    const before = await dump(app.databases.learner);
    const scope = scopeOf(subjects);
    const marked = await app.dispatch(markKnown(scope));
    app = await startApp();
    expect((await readItemCounts(app.databases, scope)).undoable).toBe(marked.length);
    await app.dispatch(unmarkKnown(scope));
    expect(await dump(app.databases.learner)).toEqual(before);
  });

  test('a suspended card is not marked as known, since it would not come back', async () => {
    const { card } = app;
    await app.dispatch(setSuspended([card.deckId], true));
    const { size, markable } = await readItemCounts(app.databases, 'N5');
    expect(markable).toBe(size - 1);
    expect(await app.dispatch(markKnown('N5'))).toHaveLength(markable);
    expect(await list({ status: 'suspended' })).toMatchObject([{ id: card.id, state: 'new' }]);
  });

  test('words that are marked one at a time get a day each', async () => {
    for (const card of await list()) await app.dispatch(markKnown([card]));
    const days = (await list()).map(({ dueAt }) => dayOf(dueAt));
    expect(_.uniq(days)).toEqual(days);
  });

  test('undoing leaves a known card that was graded since, and keeps a note', async () => {
    await app.dispatch(removeFromDeck(await allIds()));
    await app.dispatch(markKnown(OWN));
    await app.comeBackAt('2027-07-01 09:00');
    await app.grade(GOOD);
    expect(app.counts.newAvailable).toBe(0);
    await app.dispatch(writeNote(app.card.deckId, 'mine'));
    await app.dispatch(unmarkKnown(OWN));
    expect(await list({ order: 'due' })).toMatchObject([
      { state: 'review', reps: 1 },
      { state: 'new', note: 'mine' },
    ]);
  });

  test('undoing keeps a card that was imported as known', async () => {
    await app.dispatch(importCards(OWN, 'known'));
    await app.dispatch(unmarkKnown(OWN));
    expect(await list({ kind: 'own' })).toMatchObject([{ state: 'new' }, { state: 'new' }]);
  });

  test('undoing keeps a card whose lesson was finished since, which adds none again', async () => {
    const [word] = (await readLesson(app.databases, (await app.nextLesson()).id)).subjects;
    await app.dispatch(markKnown([word]));
    await app.finishNextLesson();
    await app.dispatch(unmarkKnown([word]));
    expect(await readCardWithHistory(app.databases, word)).toMatchObject({
      card: { state: 'new' },
    });
  });

  test.each([
    ['removed', (card) => removeFromDeck([card.deckId])],
    ['suspended', (card) => setSuspended([card.deckId], true)],
    ['marked as known', (card) => markKnown([card])],
  ])('an undone card that is %s lets no other past the limit', async (_name, change) => {
    const { card } = app;
    await app.grade(GOOD);
    await app.dispatch(changeSettings({ newPerDay: 0 }));
    await app.dispatch(undoGrade());
    expect(app.card.id).toBe(card.id);
    await app.dispatch(change(card));
    expect([app.counts.newAvailable, app.card]).toEqual([0, undefined]);
  });
});
