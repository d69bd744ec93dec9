// A browser that has an earlier release installed updates to this version.
import { writeFileSync } from 'node:fs';
import { closeApp, readStoredFile, storedSettings } from '../scripts/browser/storedFiles.js';
import { openNodeDatabase } from '../scripts/sqlite/nodeDatabase.js';
import { asOneTable, dump, keptOf } from '../testing/learnerFile.js';
import { buildRelease, RELEASES } from './support/earlierRelease.js';
import { isKeptOffline, quotaOf, test, update } from './support/profile.js';
import { expect, FULL_APP, goOffline, instant, setClock, STARTER_APP } from './support/test.js';

const SECOND_DAY = '2027-03-02T09:00';

/** Closes the app. */
async function readTables(page) {
  await closeApp(page);
  const path = test.info().outputPath('learner.db');
  writeFileSync(path, await readStoredFile(page, 'learner.db'));
  const db = openNodeDatabase(path);
  return dump(db).finally(db.close);
}

/** Only by controls that 0.1.0 has, whatever `Learner` does with today's. */
async function startAndTakeALesson(learner, site) {
  await learner.page.goto(site.url);
  await learner.press('Start learning');
  await learner.press('Start lesson');
  await learner.readToTheEnd();
  await learner.press('Finish');
  await expect(learner.button('Finish')).toBeHidden();
}

for (const release of Object.keys(RELEASES)) {
  test.describe(`from ${release}`, () => {
    // Both tests need the one build.
    test.describe.configure({ mode: 'default' });
    test.beforeEach(({ site }) => void (site.folder = buildRelease(release)));

    test('it keeps every card, log, lesson row and setting, and the streak', async ({
      openProfile,
      site,
    }) => {
      const old = await openProfile();
      await setClock(old.page, '2027-03-01T09:00');
      await startAndTakeALesson(old.learner, site);
      // 0.2.0 goes on to a round of practice.
      await old.page.goto(site.url);
      await old.learner.press('Start lesson');
      await old.learner.press('Next');
      await old.learner.sees(/^2 \/ /);
      await old.learner.press('Back');
      await old.learner.press('Settings');
      await old.learner.choose('Dark');
      await old.learner.press('Increase new cards a day');
      await old.learner.press('Decrease speech rate');
      await old.learner.tap(old.page.getByRole('switch', { name: 'Show romaji' }));
      await old.learner.press('Back');
      await old.learner.openTab('Review');
      for (const grade of ['Good', 'Easy', 'Hard', 'Again']) await old.learner.grade(grade);
      await old.learner.openTab('Home');
      await setClock(old.page, SECOND_DAY);
      await old.learner.openTab('Review');
      await old.learner.grade('Good');
      await isKeptOffline(old.page);
      const before = await readTables(old.page);
      const settings = JSON.parse(
        (await old.page.evaluate(() => localStorage.settings)) ?? (await storedSettings(old.page)),
      );
      expect(settings).toMatchObject({
        theme: 'dark',
        newPerDay: 11,
        speechRate: 0.9,
        showRomaji: false,
        streak: 2,
      });
      expect(before.review_log).toHaveLength(5);
      expect(before.lesson_progress).toHaveLength(2);

      // As a learner meets it: they come back, and the untouched page moves on by itself.
      site.folder = FULL_APP;
      const { page, learner } = await openProfile();
      await page.clock.setFixedTime(instant(SECOND_DAY));
      await page.goto(site.url);
      await page.waitForEvent('load', { timeout: 120_000 });
      await learner.seesFigure('Day streak', 2);
      await goOffline(page, site);
      await page.reload();
      await learner.press('Continue lesson');
      await learner.sees(/^2 \/ /);
      await page.goto(`${site.url}?dictionary`);
      await learner.sees(/^Search \d{3},\d{3} words/);
      expect(await page.evaluate(() => caches.keys())).not.toContainEqual(
        expect.stringContaining('kotoba-app'),
      );

      // A change has all of them written to their new place, as the app has read them.
      await page.goto(`${site.url}?settings`);
      await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
      await learner.choose('Light');
      await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
      expect(JSON.parse(await storedSettings(page))).toMatchObject({ ...settings, theme: 'light' });

      const after = await readTables(page);
      expect({ ...after, card: asOneTable(after) }).toMatchObject(keptOf(before));
    });

    test('with no room to bring its file up to date, it shows the cards and searches', async ({
      openProfile,
      site,
    }) => {
      const { page, learner } = await openProfile();
      await startAndTakeALesson(learner, site);
      await isKeptOffline(page);
      site.folder = STARTER_APP;
      expect(await update(page)).toBe('activated');
      await closeApp(page);
      const setQuota = await quotaOf(page, site);
      await setQuota(1);
      await page.goto(site.url);
      await learner.sees('Storage is full');
      await learner.seesFigure('New cards', 10);
      await learner.search('taberu');
      await expect(learner.results.first()).toContainText('食べる');

      await setQuota();
      await learner.openTab('Review');
      await learner.grade('Good');
      await page.reload();
      await expect(learner.cardsLeft).toHaveText('9 left');
    });
  });
}
