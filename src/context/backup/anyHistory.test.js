// Whatever the app can store, it can restore. The steps are the screens' own actions.
import fc from 'fast-check';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { drive, notices, setClock } from '../../../testing/phoneApp.js';
import { readBackup } from '../../core/backup/backupFile.js';
import { WHOLE_DECK } from '../../core/deck/filter.js';
import { readList } from '../../core/import/readList.js';
import { CARD_KINDS, KIND_NAMES } from '../../core/kinds.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { readFeed } from '../../core/news/feed.js';
import { mergeFeed } from '../../data/learner/articles.js';
import { fillFromBackup, writeBackup } from '../../data/learner/backupTables.js';
import { LEARNER_FORMAT } from '../../data/learner/migrations.js';
import {
  addToDeck,
  removeFromDeck,
  resetToNew,
  setSuspended,
  writeNote,
} from '../deck/deckActions.js';
import { readDeckIds } from '../deck/deckReads.js';
import { markKnown, unmarkKnown } from '../deck/knownActions.js';
import { importCards } from '../import/importActions.js';
import { matchSheets } from '../import/importReads.js';
import { moveInLesson } from '../lessons/lessonActions.js';
import { addToList } from '../lists/listActions.js';
import { noteRead, keepOwnText } from '../news/newsActions.js';
import { undoGrade } from '../review/reviewActions.js';
import { changeSettings } from '../settings/settingsActions.js';
import { beginTest, finishTest } from '../tests/mockTestActions.js';
import { recordAnswer } from '../tests/roundActions.js';
import { recordWriting } from '../writing/writingActions.js';

const content = openNodeDatabase('build/test/content.db', { readOnly: true });

const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
const track = fc.constantFrom(...TRACKS);
const card = fc.record({
  kind: fc.constantFrom(...CARD_KINDS),
  key: text,
  headword: text,
  reading: text,
  meaning: text,
  sense: fc.option(text),
  sentence: fc.option(text),
});
const date = fc.date({ min: new Date('1960'), max: new Date('2200'), noInvalidDate: true });

const step = (arbitrary, act) => arbitrary.map((value) => (app) => act(app, value));
const action = (arbitrary, thunkOf) =>
  step(arbitrary, (app, value) => app.dispatch(thunkOf(value)));
const onFirstItem = (arbitrary, thunkOf) =>
  step(arbitrary, async (app, value) => {
    const [first] = await readDeckIds(app.databases, WHOLE_DECK);
    return first && app.dispatch(thunkOf(first.deckId, value));
  });
const nothing = fc.constant();

const STEPS = [
  step(date, (app, time) => app.comeBackAt(time.getTime())),
  step(nothing, (app) => app.finishNextLesson()),
  step(fc.array(fc.integer({ min: 1, max: 4 })), async (app, grades) => {
    for (const grade of grades) if (app.card) await app.grade(grade);
  }),
  action(nothing, undoGrade),
  action(fc.array(card), addToDeck),
  action(fc.array(card), markKnown),
  action(fc.tuple(text, fc.array(card)), ([name, cards]) => addToList(name, { cards })),
  action(fc.boolean(), (isOn) =>
    changeSettings({ asksRecall: isOn, scheduler: isOn ? 'fsrs' : 'sm2' }),
  ),
  action(track, unmarkKnown),
  action(track, (targetLevel) => changeSettings({ targetLevel })),
  action(fc.tuple(text, fc.nat(50)), (page) => moveInLesson(...page)),
  action(fc.tuple(fc.constantFrom(...KIND_NAMES), text, fc.boolean()), ([kind, key, isRight]) =>
    recordAnswer({ kind, key }, isRight),
  ),
  action(text, (target) => recordWriting({ target, correctStrokes: 0, totalStrokes: 3 })),
  action(fc.tuple(text, text), ([title, body]) => keepOwnText({ title, body: `猫${body}` })),
  action(text, (id) => noteRead({ source: 'practice', id })),
  onFirstItem(text, writeNote),
  onFirstItem(nothing, (id) => removeFromDeck([id])),
  onFirstItem(nothing, (id) => resetToNew([id])),
  onFirstItem(fc.boolean(), (id, isSuspended) => setSuspended([id], isSuspended)),
  step(fc.constantFrom('new', 'kana:あ', 'word:1', 'own:あ', '__proto__:1'), async (app, item) => {
    const cards = (
      await matchSheets(content, readList(`#columns:Word,Meaning,Kotoba item\nあ,a,${item}`))
    ).map((match) => match.card);
    await app.dispatch(importCards(cards, 'known'));
  }),
  step(fc.tuple(track, fc.boolean()), async (app, [level, isAnswered]) => {
    await app.dispatch(beginTest({ track: level, count: 10, isTimed: true }));
    const test = app.state.mockTest;
    await app.dispatch(finishTest({ ...test, chosen: Array(10).fill(isAnswered ? 0 : null) }));
  }),
  step(fc.tuple(text, fc.date({ noInvalidDate: true }), text), (app, [title, time, level]) => {
    const sound = { id: 1, title: '題', body: '本文', publishedAt: '2027-01-01' };
    const feed = [sound, { id: title, title, body: title, publishedAt: time.toISOString(), level }];
    return mergeFeed(app.databases.learner, readFeed(JSON.stringify(feed)), Date.now());
  }),
];

test('after any steps, at any dates, a backup restores to the same tables and settings', async () => {
  const history = fc.array(fc.oneof(...STEPS), { minLength: 15, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(history, async (steps) => {
    device.reset('android');
    setClock('2027-03-01 09:00');
    const app = drive({ content, learner: await newLearnerDatabase() });
    for (const take of steps) await take(app);
    expect(notices.filter((notice) => notice.startsWith('Couldn’t'))).toEqual([]);

    const about = { savedAt: Date.now(), settings: app.state.settings.values };
    const { bytes } = await writeBackup(app.databases.learner, about, () => {});
    const backup = readBackup(bytes, LEARNER_FORMAT);
    const restored = openNodeDatabase(':memory:');
    await fillFromBackup(restored, backup, () => {});
    expect(await dump(restored)).toEqual(await dump(app.databases.learner));
    expect(backup.header).toMatchObject(about);
  });
  await fc.assert(property, { seed: 20, numRuns: 40, endOnFailure: true });
});
