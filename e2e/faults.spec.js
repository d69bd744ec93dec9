import {
  closeApp,
  readStoredFile,
  storedSettings,
  storeSettings,
  writeStoredFile,
} from '../scripts/browser/storedFiles.js';
import { LEARNER_FORMAT } from '../src/data/learner/migrations.js';
import { expect, goOffline, test } from './support/test.js';

const PAGE = 4096;

async function findsTaberu(learner) {
  await learner.search('taberu');
  await expect(learner.results.first()).toContainText('食べる');
}

/** Lets the database's worker make so many more writes. After that the disk is full, or the power is off. */
const limitWrites = (page, writes, then) =>
  page
    .workers()
    .at(-1)
    .evaluate(
      ([allowed, fault]) => {
        const { prototype } = self.FileSystemSyncAccessHandle;
        self.realCalls ??= { write: prototype.write, truncate: prototype.truncate };
        let left = allowed ?? Infinity;
        prototype.write = function (bytes, options) {
          if (left-- > 0) return self.realCalls.write.call(this, bytes, options);
          if (fault === 'full') throw new DOMException('No space', 'QuotaExceededError');
          return bytes.byteLength;
        };
        prototype.truncate = function (size) {
          if (left > 0 || fault === 'full') self.realCalls.truncate.call(this, size);
        };
      },
      [writes, then],
    );

test.describe('with cards', () => {
  test.beforeEach(async ({ site, learner }) => {
    await learner.start(site.url);
    await learner.takeNextLesson();
  });

  const DAMAGE = {
    missing: () => Buffer.alloc(0),
    truncated: (bytes) => bytes.subarray(0, bytes.length - PAGE),
    'not a database': (bytes) => bytes.fill(0xa5),
  };
  for (const [name, damage] of Object.entries(DAMAGE)) {
    test(`a dictionary that is ${name} is replaced at launch, offline`, async ({
      page,
      site,
      learner,
    }) => {
      await goOffline(page, site);
      await closeApp(page);
      await writeStoredFile(page, 'content', damage(await readStoredFile(page, 'content')));
      await page.goto(site.url);
      await learner.seesFigure('New cards', 10);
      await findsTaberu(learner);
    });
  }

  test('an outdated dictionary is replaced at launch', async ({ learner, storedSql }) => {
    await storedSql('content', "UPDATE info SET version = '0123456789ab', entry_count = 1");
    await learner.seesFigure('New cards', 10);
    await learner.openTab('Dictionary');
    await learner.sees(/^Search \d,\d{3} words/);
  });

  test('killed at any point of a grade, the card and its log are both there or both not', async ({
    page,
    learner,
    storedSql,
  }) => {
    const logCounts = [];
    for (const writes of [1, 12, 24, 28, 31, 34, 38, 42, 100]) {
      await learner.openTab('Review');
      await learner.press('Show');
      await limitWrites(page, writes, 'power off');
      await learner.press(/^Good,/);
      await expect(learner.button('Show')).toBeVisible();
      await page.reload();
      await expect(learner.button('Show')).toBeVisible();

      const [{ logs, ...rest }] = await storedSql(
        'learner',
        `SELECT (SELECT count(*) FROM review_log) AS logs, (SELECT sum(reps) FROM card) AS reps,
          (SELECT total(reviews) FROM day_tally) AS counted, (SELECT * FROM pragma_integrity_check) AS integrity`,
      );
      expect(rest).toEqual({ reps: logs, counted: logs, integrity: 'ok' });
      logCounts.push(logs);
    }
    expect(logCounts[0]).toBe(0);
    expect(logCounts.at(-1)).toBeGreaterThan(0);
  });

  test('with storage full, a grade and a page turn say so and stay where they are', async ({
    page,
    learner,
  }) => {
    await learner.openTab('Learn');
    await learner.press(/^Lesson 2:/);
    await learner.sees(/^Lesson 2 · /);
    await learner.press('Start lesson');
    await learner.press('Next');
    await learner.sees(/^2 \/ /);
    await limitWrites(page, 0, 'full');
    await learner.press('Next');
    await expect(page.getByRole('alert')).toContainText('free space');
    await learner.sees(/^2 \/ /);
    await learner.press('Back');

    await learner.openTab('Review');
    await learner.press('Show');
    await expect(page.getByRole('alert')).toBeHidden();
    await learner.press(/^Good,/);
    await expect(page.getByRole('alert')).toContainText('free space');
    await expect(learner.cardsLeft).toHaveText('10 left');

    await limitWrites(page, null);
    await learner.press(/^Good,/);
    await expect(learner.cardsLeft).toHaveText('9 left');
    await page.reload();
    await expect(learner.cardsLeft).toHaveText('9 left');
  });

  test('a note is saved by the browser’s Back, or with storage full is asked about', async ({
    page,
    learner,
  }) => {
    const note = page.getByLabel('Your note');
    const openCard = () => learner.press(/^こんにちは/);
    await learner.openTab('Review');
    await learner.press('Deck');
    await learner.sees(/^\d+ cards$/);
    const deckAddress = page.url();
    await openCard();
    await note.fill('first');
    await page.evaluate(() => history.back());
    await expect(note).toBeHidden();
    await expect(page).toHaveURL(deckAddress);

    await openCard();
    await expect(note).toHaveValue('first');
    await limitWrites(page, 0, 'full');
    await note.fill('second');
    await page.evaluate(() => history.back());
    await learner.sees('Discard this note?');
    await learner.press('Cancel');
    await limitWrites(page, null);
    await learner.press('Back');
    await expect(page).toHaveURL(deckAddress);
    await page.reload();
    await openCard();
    await expect(note).toHaveValue('second');
  });

  test('a corrupt learner file is reported and kept', async ({ page, site, learner }) => {
    await closeApp(page);
    const damaged = (await readStoredFile(page, 'learner.db')).fill(0xa5, PAGE);
    await writeStoredFile(page, 'learner.db', damaged);
    await page.goto(site.url);
    await learner.sees('The file with your cards is damaged');
    await learner.press('Start with an empty deck');
    await learner.press('Start empty');
    await learner.takeNextLesson();
    await page.reload();
    await learner.seesFigure('New cards', 10);
    await closeApp(page);
    expect((await readStoredFile(page, 'learner.db')).equals(damaged)).toBe(true);
  });

  test('a learner file from a newer version is refused, and opens again once it fits', async ({
    learner,
    storedSql,
  }) => {
    await storedSql('learner', 'PRAGMA user_version = 999');
    await learner.sees('Your cards were saved by a newer version');
    await storedSql('learner', `PRAGMA user_version = ${LEARNER_FORMAT}`);
    await learner.seesFigure('New cards', 10);
  });

  test('unreadable settings give the defaults, and are not overwritten', async ({
    page,
    learner,
  }) => {
    await storeSettings(page, '{"theme":');
    await page.reload();
    await learner.sees('Your settings could not be read');
    await learner.seesFigure('New cards', 10);
    expect(await storedSettings(page)).toBe('{"theme":');
  });

  test('an unexpected error shows a way back', async ({ page, learner }) => {
    await learner.search('taberu');
    await page.evaluate(() => {
      const { postMessage } = Worker.prototype;
      window.mend = () => (Worker.prototype.postMessage = postMessage);
      Worker.prototype.postMessage = () => {
        throw new Error('Out of order');
      };
    });
    await learner.tap(learner.results.first());
    await learner.sees('Something went wrong');
    await page.evaluate(() => window.mend());
    await learner.press('Go back');
    await learner.tap(learner.results.first());
    await learner.sees('Meanings');
  });
});
