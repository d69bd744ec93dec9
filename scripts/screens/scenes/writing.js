import { writeFileSync, readFileSync } from 'node:fs';
import { closeApp, readStoredFile, writeStoredFile } from '../../browser/storedFiles.js';
import { draw, modelOf } from '../../browser/Writer.js';
import { STARTER } from '../../web/buildStarterWeb.js';
import { addModelCharacters } from '../addModelCharacters.js';

const CONTENT_FILE = `${STARTER.contentFolder}/pictured-content.db`;

/** @type {import('../capture.js').Scene} */
export default async function writing({ page, learner, picture, url }) {
  // The starter has no strokes, and KanjiVG's may not be committed.
  await closeApp(page);
  writeFileSync(CONTENT_FILE, await readStoredFile(page, 'content'));
  await addModelCharacters(CONTENT_FILE);
  await writeStoredFile(page, 'content', readFileSync(CONTENT_FILE));

  await page.goto(`${url}?kana/hiragana`);
  await picture('kana-chart', 'Basic');
  await learner.press('Start a drill');
  await picture('kana-drill', 'How is it read?');
  await page.goto(`${url}?lesson/hiragana-vowels`);
  await picture('kana-lesson', /^3 strokes$/);

  await page.goto(`${url}?write/き`);
  await picture('kana-writing', 'Draw stroke 1');

  await page.goto(`${url}?kanji/校`);
  await picture('kanji-parts', 'To remember it');
  await page.goto(`${url}?kanji/言`);
  await picture('kanji', /^7 strokes$/);
  await learner.press('Practise');
  await learner.sees('Draw stroke 1');
  for (const stroke of (await modelOf('言', CONTENT_FILE)).slice(0, 3)) await draw(page, stroke);
  await picture('writing', 'Now stroke 4');
}
