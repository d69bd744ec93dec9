import { writeFileSync, readFileSync } from 'node:fs';
import { closeApp, readStoredFile, writeStoredFile } from '../../browser/storedFiles.js';
import { draw, modelOf } from '../../browser/Writer.js';
import { STARTER } from '../../web/buildStarterWeb.js';
import { addModelLookup } from '../addModelCharacters.js';

const CONTENT_FILE = `${STARTER.contentFolder}/pictured-lookup.db`;

/** @type {import('../capture.js').Scene} */
export default async function lookup({ page, learner, picture, url }) {
  // The starter has no strokes, and KanjiVG's may not be committed.
  await closeApp(page);
  writeFileSync(CONTENT_FILE, await readStoredFile(page, 'content'));
  await addModelLookup(CONTENT_FILE);
  await writeStoredFile(page, 'content', readFileSync(CONTENT_FILE));
  await page.goto(url);

  for (const word of ['切符', 'umbrella', 'tomodachi']) {
    await learner.search(word);
    await learner.tap(learner.results.first());
    await learner.sees('Meanings');
    await learner.press('Back');
  }
  await learner.searchBox.fill('');
  await picture('recent-lookups', 'Recent lookups');

  await learner.search('伝');
  await learner.press('Draw a kanji');
  for (const stroke of await modelOf('言', CONTENT_FILE)) await draw(page, stroke);
  await picture('drawing', /^言$/);

  await learner.press('Parts');
  await learner.tap(page.getByRole('checkbox', { name: '氵 water' }));
  // By name, since the model-written characters give few parts a stroke count.
  await page.getByRole('searchbox', { name: 'Find a part by name' }).fill('st');
  await picture('parts', /^\d+ kanji$/);

  await page.goto(`${url}?part/氵`);
  await picture('part', 'of the course');
}
