// Deleting years of study takes seconds, and frees many megabytes.
import _ from 'lodash';
import { installLearner } from '../scripts/browser/installLearner.js';
import { openNodeDatabase } from '../scripts/sqlite/nodeDatabase.js';
import { addItems } from '../src/data/learner/items.js';
import { migrate } from '../src/data/learner/migrations.js';
import { faceNumbered } from '../testing/learnerFile.js';
import { expect, test } from './support/test.js';

const ITEMS = 5000;
const REVIEWS = 250_000;

async function writeHistory(path) {
  const db = openNodeDatabase(path);
  await migrate(db);
  await addItems(db, _.range(ITEMS).map(faceNumbered), 'import', 1);
  await db.batch([
    [
      `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${REVIEWS})
        INSERT INTO review_log (card_id, grade, reviewed_at, day, prev_interval, new_interval)
        SELECT 1 + i % ${ITEMS}, 3, i, '1970-01-01', 0, 1 FROM n`,
    ],
  ]);
  await db.close();
}

/** Runs in the page. It counts the learner's file and its journal. */
async function learnerMegabytes() {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle('.kotoba')).getDirectoryHandle('.opaque');
  let bytes = 0;
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if ((await file.slice(0, 512).text()).startsWith('/learner')) bytes += file.size;
  }
  return bytes / 1e6;
}

const JOBS = {
  async 'Removing 5,000 cards'(learner) {
    await learner.openTab('Review');
    await learner.press('Deck');
    await learner.press('Select');
    await learner.press('Select all');
    await learner.sees('5,000 cards selected');
    await learner.press('Remove');
    await learner.press('Remove cards');
  },
  async 'Resetting your progress'(learner) {
    await learner.press('Settings');
    await learner.press('Reset progress');
    await learner.press('Reset');
  },
};

for (const [label, begin] of Object.entries(JOBS)) {
  test(`“${label}” shows progress, and gives the space back`, async ({ page, site, learner }) => {
    const path = test.info().outputPath('history.db');
    await writeHistory(path);
    await learner.start(site.url);
    await installLearner(page, path, { newPerDay: 10 });
    await learner.seesFigure('New cards', 10);
    expect(await page.evaluate(learnerMegabytes)).toBeGreaterThan(10);

    const barShown = page.getByRole('progressbar', { name: label }).waitFor({ state: 'attached' });
    await begin(learner);
    await barShown;
    await learner.sees(/cards removed|has been reset/);
    expect(await page.evaluate(learnerMegabytes)).toBeLessThan(1);
  });
}
