import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getFaces } from '../../src/data/content/faces.js';
import { addItems } from '../../src/data/learner/items.js';
import { migrate } from '../../src/data/learner/migrations.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { STARTER } from '../web/buildStarterWeb.js';
import { installLearner } from './installLearner.js';

/** @typedef {import('../../src/core/item.js').Item & { way?: string, lapses?: number }} DueCard */

const DAY_MS = 86_400_000;

/**
 * Gives an app that has been opened once a deck whose cards are due in this order, and opens Review.
 * @param {import('./Learner.js').Learner} learner
 * @param {DueCard[]} cards
 * @param {Partial<import('../../src/core/settings.js').Settings>} settings
 */
export async function installDueCards(learner, cards, settings) {
  const now = await learner.page.evaluate(() => Date.now());
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-'));
  const path = join(folder, 'learner.db');
  const content = openNodeDatabase(`${STARTER.contentFolder}/content.db`, { readOnly: true });
  const db = openNodeDatabase(path);
  await migrate(db);
  await addItems(db, await getFaces(content, cards), 'lesson', now);
  await db.batch([
    ["UPDATE card SET state = 'review', interval_days = 30, due_at = ?", [now + 20 * DAY_MS]],
    ...cards.map(
      ({ way = 'recognise', lapses = 0 }, at) =>
        /** @type {import('../../src/data/database.js').Statement} */ ([
          `INSERT OR REPLACE INTO card (item_id, way, priority, state, interval_days, reps, lapses, due_at, introduced_at)
            VALUES (?, ?, 2, 'review', 3, 2, ?, ?, 1)`,
          [at + 1, way, lapses, now - DAY_MS + at],
        ]),
    ),
  ]);
  await Promise.all([content.close(), db.close()]);
  await installLearner(learner.page, path, { newPerDay: 0, ...settings });
  rmSync(folder, { recursive: true });
  await learner.openTab('Review');
}
