// Usage: npm run check:review. Holds typed answers against the whole course, and FSRS against a real log.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import _ from 'lodash';
import { createEmptyCard, fsrs } from 'ts-fsrs';
import { LEVELS } from '../../src/core/levels.js';
import { replay } from '../../src/core/review/fsrsMemory.js';
import { getLessons } from '../../src/data/content/lessons.js';
import { getSubjects } from '../../src/data/content/subjects.js';
import { openDictionary } from '../search/openDictionary.js';
import { recallFaults } from './recallFaults.js';

async function checkAnswers() {
  const db = await openDictionary();
  const lessons = (await Promise.all(LEVELS.map((level) => getLessons(db, level)))).flat();
  const subjects = [];
  for (const { items } of _.filter(lessons, { type: 'vocab' })) {
    subjects.push(...(await getSubjects(db, items)));
  }
  const faults = subjects.flatMap(recallFaults);
  console.log(`Typed answers: ${subjects.length} words, ${faults.length} faults`);
  assert.deepEqual(faults, []);
}

/** The library counts days in UTC. @param {string} folder */
function checkReplay(folder) {
  /** @type {Record<string, string>[]} */
  const rows = parse(gunzipSync(readFileSync(join(folder, 'anki/review-log.csv.gz'))), {
    columns: true,
  });
  const histories = Object.values(_.groupBy(_.sortBy(rows, 'review_time'), 'card_id'));
  const library = fsrs();
  const differing = histories.filter((history) => {
    const reviews = history.map((row) => ({
      grade: /** @type {import('../../src/core/review/schedule.js').Grade} */ (
        Number(row.review_rating)
      ),
      time: new Date(row.review_time),
      day: new Date(row.review_time).toISOString().slice(0, 10),
      prevInterval: 0,
    }));
    const theirs = reviews.reduce(
      (card, { time, grade }) => library.next(card, time, grade).card,
      /** @type {import('ts-fsrs').Card} */ (createEmptyCard(reviews[0].time)),
    );
    return !_.isEqual(replay(reviews), _.pick(theirs, 'stability', 'difficulty'));
  });
  console.log(
    `FSRS: ${rows.length} reviews of ${histories.length} cards, ${differing.length} differ from ts-fsrs`,
  );
  assert.equal(differing.length, 0);
}

await checkAnswers();
if (process.env.CONTENT_CHECKS) checkReplay(process.env.CONTENT_CHECKS);
else console.log('FSRS: not checked, since CONTENT_CHECKS is not set.');
