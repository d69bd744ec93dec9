import { zipSync } from 'fflate';
import _ from 'lodash';
import { zstdCompressSync } from 'node:zlib';
import { CONTENTS } from '../../../testing/ankiContents.js';
import { ankiPackage } from '../../../scripts/import/ankiPackage.js';
import { dump } from '../../../testing/learnerFile.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { startWithCards } from '../../../testing/phoneApp.js';
import { sortMatches } from '../../core/import/matches.js';
import { previewNotes } from '../../core/import/previewNotes.js';
import { GOOD } from '../../core/review/schedule.js';
import { getEveryCard } from '../../data/learner/deckList.js';
import { getLists } from '../../data/learner/lists.js';
import { openBackup } from '../backup/openBackup.js';
import { saveBackup } from '../backup/saveBackup.js';
import { chooseList, importMatches, previewList, undoImport } from './importActions.js';

async function importInto(app, bytes) {
  fileDialogs.choose('deck.apkg', bytes);
  const { sheets, collection } = await chooseList();
  const { chosen } = sortMatches(await app.dispatch(previewList(sheets)), true);
  const outcome = await app.dispatch(importMatches(chosen, collection));
  await collection.close();
  return { ...outcome, notes: previewNotes(sheets, chosen).join(' ') };
}

beforeEach(() => travelTo('Europe/Berlin'));

describe.each([
  ['android', 'modern'],
  ['android', 'older'],
  ['ios', 'modern'],
  ['ios', 'older'],
])('on %s, a package of the %s kind', (os, kind) => {
  let app;
  const bytes = ankiPackage({ ...CONTENTS, isModern: kind === 'modern' });
  beforeEach(async () => {
    app = await startWithCards('2027-03-01 09:00', os);
    await app.grade(GOOD);
  });

  test('keeps each card’s schedule, state and reviews, and its decks become lists', async () => {
    const { notes, report } = await importInto(app, bytes);
    expect(notes).toContain('keep their schedules and 9 reviews');
    expect(report.text).toMatch(
      /1 card of your deck took the longer history.*Recall has been switched on/,
    );
    const { learner } = app.databases;
    expect(_.keyBy(await getEveryCard(learner), 'headword')).toMatchObject({
      食べる: {
        sense: 'to dine',
        intervalDays: 30,
        dueAt: local('2027-03-12 12:00'),
        ease: 230,
        lapses: 1,
        stability: 41.5,
        difficulty: 6.25,
      },
      学校: { state: 'review', intervalDays: 900, suspended: 1 },
      水: { dueAt: local('2027-03-03 12:00') },
      猫缶詰機: { kind: 'own', state: 'new' },
      こんにちは: { intervalDays: 30 },
    });
    const { card, review_log: logs } = await dump(learner);
    expect(_.filter(card, { way: 'recall', state: 'review' })).toMatchObject([
      { interval_days: 5 },
    ]);
    expect(_.countBy(logs, 'scheduler')).toEqual({ anki: 9 });
    expect(await getLists(learner)).toMatchObject([
      { name: 'Japanese / Week 1', size: 3 },
      { name: 'Japanese / Week 2', size: 2 },
    ]);
    expect(fileDialogs.ownFile('borrowed.db')).toBeUndefined();

    await app.dispatch(saveBackup());
    fileDialogs.choose('backup.jsonl', fileDialogs.saved[0].bytes);
    await app.dispatch(openBackup());
    expect(app.state.backup.step).toBe('asking');
  });

  test('doubles nothing when it comes again, and is undone exactly', async () => {
    const before = await dump(app.databases.learner);
    const { receipt } = await importInto(app, bytes);
    const once = await dump(app.databases.learner);
    await importInto(app, bytes);
    expect(await dump(app.databases.learner)).toEqual(once);
    await app.dispatch(undoImport(receipt));
    expect(await dump(app.databases.learner)).toEqual(before);
  });
});

test.each([
  [/damaged or cut short/, () => ankiPackage(CONTENTS).subarray(0, 1500)],
  [/damaged or cut short/, () => zipSync({ 'collection.anki2': new Uint8Array(5000).fill(7) })],
  [/spreadsheet/, () => zipSync({ 'xl/workbook.xml': new Uint8Array(9) })],
  [
    /more than 400 MB/,
    () =>
      zipSync({
        'collection.anki21b': new Uint8Array(
          Buffer.concat(Array(401).fill(zstdCompressSync(Buffer.alloc(1e6)))),
        ),
      }),
  ],
  [/no notes/, () => ankiPackage({ ...CONTENTS, notes: [] })],
])('a zip is refused with %s', async (message, bytes) => {
  await startWithCards('2027-03-01 09:00', 'android');
  fileDialogs.choose('deck.apkg', bytes());
  await expect(chooseList()).rejects.toThrow(message);
});
