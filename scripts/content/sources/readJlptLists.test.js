import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeSources } from '../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { readJlptLists } from './readJlptLists.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

test('a row with a homophone’s number is listed under the word that it means', () => {
  const [COP, GLASS] = [2846389, 1050390];
  const dir = scratch.next();
  makeSources(dir);
  appendFileSync(join(dir, 'n5.csv'), `${COP},コップ,,tumbler\n`);
  const listed = readJlptLists(dir);
  expect([listed.has(COP), listed.get(GLASS).level]).toEqual([false, 'N5']);
});
