import _ from 'lodash';
import { dump } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { startWithCards } from '../../../testing/phoneApp.js';
import { wordItem } from '../../core/item.js';
import { WHOLE_DECK } from '../../core/deck/filter.js';
import { plainlyShown } from '../../core/review/cardContent.js';
import { AGAIN, GOOD } from '../../core/review/schedule.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getCard } from '../../data/learner/cards.js';
import { findLookAlike } from '../../data/learner/lookAlikes.js';
import { addToDeck } from '../deck/deckActions.js';
import { readDeckCount } from '../deck/deckReads.js';
import { changeSettings } from '../settings/settingsActions.js';
import { hasHomophone, judgeRecall } from './recallReads.js';
import { giveRest } from './reviewActions.js';

let app;
beforeEach(async () => (app = await startWithCards('2027-03-01 09:00', 'android')));

/** Resolves with the way of each card. */
async function studyOn(day, grade = GOOD) {
  await app.comeBackAt(`2027-03-${day} 09:00`);
  const ways = [];
  for (; app.card; await app.grade(grade)) ways.push(app.card.way);
  return _.countBy(ways);
}

test('a further card begins once the first has reached three days, and never on its day', async () => {
  await app.dispatch(changeSettings({ asksRecall: true }));
  expect(await studyOn('01')).toEqual({ recognise: 10 });
  expect(await studyOn('02')).toEqual({ recognise: 14 });
  await app.dispatch(changeSettings({ newPerDay: 50 }));
  expect(app.card).toBeUndefined();
  expect(await studyOn('03')).toEqual({ recognise: 4, recall: 10 });
  expect(await studyOn('04')).toEqual({ recall: 14 });
});

test('further cards and a lesson’s share the day’s limit', async () => {
  for (const day of ['01', '02']) await studyOn(day);
  await app.finishNextLesson();
  await app.dispatch(changeSettings({ asksRecall: true, newPerDay: 6 }));
  expect(await studyOn('03')).toEqual({ recognise: 4 + 3, recall: 3 });
});

test.each([
  ['switched off', () => app.dispatch(changeSettings({ asksListen: false }))],
  ['with no voice', () => device.setVoices([])],
])('%s, listening cards wait and are in no count', async (_name, silence) => {
  for (const day of ['01', '02', '03']) await studyOn(day);
  await app.dispatch(changeSettings({ asksListen: true, newPerDay: 5 }));
  expect((await studyOn('04')).listen).toBe(5);
  const listed = async () =>
    (await readDeckCount(app.databases, { ...WHOLE_DECK, status: 'due', ways: app.counts.ways }))
      .count;
  await app.comeBackAt('2027-03-05 09:00');
  expect(await listed()).toBe(app.counts.due);

  const { card: before } = await dump(app.databases.learner);
  await silence();
  await app.comeBackAt('2027-03-05 09:01');
  expect([app.counts.due, app.counts.newAvailable, await listed()]).toEqual([10, 0, 10]);
  expect((await dump(app.databases.learner)).card).toEqual(before);
});

test('with a long queue, the card that is most overdue for its interval comes first', async () => {
  const words = _.range(200).map((key) => ({
    kind: 'own',
    key: `${key}`,
    headword: '語',
    reading: '',
    meaning: 'a',
  }));
  await app.dispatch(addToDeck(words));
  const day = 86_400_000;
  await app.databases.learner.batch([
    ["UPDATE card SET state = 'review', interval_days = 100, due_at = ?", [Date.now() - 30 * day]],
    ['UPDATE card SET interval_days = 3, due_at = ? WHERE id = 77', [Date.now() - 5 * day]],
  ]);
  await app.comeBackAt('2027-03-01 09:01');
  expect(app.card.id).toBe(77);
});

test('a rest takes a missed card away for a week, with no grade', async () => {
  const { card } = app;
  await app.grade(AGAIN);
  await app.dispatch(giveRest(card));
  expect(app.counts.nextRelearnAt).toBeNull();
  expect(await getCard(app.databases.learner, card)).toMatchObject({
    reviews: 1,
    dueAt: Date.now() + 7 * 86_400_000,
  });
});

test.each([
  ['shares a kanji', '出発', 'しゅっぱつ', '発表'],
  ['sounds the same', '橋', 'はし', '箸'],
  ['is one kana off', 'すっかり', 'すっかり', 'しっかり'],
  ['is none', '100%', '_%_', undefined],
])('a look-alike %s', async (_name, headword, reading, expected) => {
  const deck = [
    [headword, reading],
    ['発表', 'はっぴょう'],
    ['箸', 'はし'],
    ['しっかり', 'しっかり'],
  ].map(([text, kana]) => ({
    kind: 'own',
    key: text,
    headword: text,
    reading: kana,
    meaning: 'a',
  }));
  await app.dispatch(addToDeck(deck));
  const { learner } = app.databases;
  expect((await findLookAlike(learner, await getCard(learner, deck[0])))?.headword).toBe(expected);
});

const [THOUSAND, EAT, COFFEE, SCHOOL, TOMORROW, BRIDGE, FLOWER] = [
  1388740, 1358280, 1049180, 1206730, 1584660, 1237410, 1194500,
];
const subjectOf = async (id) => (await getSubjects(app.databases.content, [wordItem(id)]))[0];

test.each([
  ...['sen', 'senn', 'sexn', 'せん', 'セン', '千', ' SEN ', 'ｓｅｎ'].map((typed) => [
    THOUSAND,
    typed,
    'right',
  ]),
  ...['taberu', '食べる', 'たべます', 'tabemasu'].map((typed) => [EAT, typed, 'right']),
  ...['kōhī', 'ko-hi-', 'koohii'].map((typed) => [COFFEE, typed, 'right']),
  ...['gakkou', 'gakkō', 'gakkoo'].map((typed) => [SCHOOL, typed, 'right']),
  [TOMORROW, 'ashita', 'right'],
  [EAT, '食う', 'synonym'],
  [EAT, 'meshiagaru', 'synonym'],
  ...['kohi', 'ko-hi'].map((typed) => [COFFEE, typed, 'wrong']),
  ...['gakko', 'gakou', 'がっこ', 'school', '。'].map((typed) => [SCHOOL, typed, 'wrong']),
  [FLOWER, 'wana', 'wrong'],
  [BRIDGE, '箸', 'wrong'],
])('for the word %i, “%s” is %s', async (id, typed, verdict) => {
  expect(await judgeRecall(app.databases.content, typed, plainlyShown(await subjectOf(id)))).toBe(
    verdict,
  );
});

test('橋 has a homophone, and 食べる has none', async () => {
  const has = async (id) => hasHomophone(app.databases.content, (await subjectOf(id)).word);
  expect([await has(BRIDGE), await has(EAT)]).toEqual([true, false]);
});
