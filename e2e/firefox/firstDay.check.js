// One learner's first day in Firefox, on the static build. Each step goes on from the last.
import assert from 'node:assert/strict';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { startFileServer } from '../../scripts/web/fileServer.js';
import { FirefoxLearner } from './FirefoxLearner.js';

const downloads = mkdtempSync(join(tmpdir(), 'kotoba-firefox-'));
let site, learner, backup;

before(async () => {
  site = await startFileServer('build/web');
  learner = await FirefoxLearner.launch(downloads);
});
after(async () => {
  site.stop();
  await learner?.driver.quit();
  rmSync(downloads, { recursive: true });
});

async function openBackupScreen() {
  await learner.driver.get(`${site.url}?backup`);
  await learner.sees(/You have/);
}

async function gradeOne(left) {
  await learner.press(/^Review/);
  await learner.sees(new RegExp(`${left} left`));
  await learner.press('Show');
  await learner.press(/^Good,/);
  await learner.sees(new RegExp(`${left - 1} left`));
}

test('a first visit', async () => {
  await learner.driver.get(site.url);
  await learner.press('Start learning');
  await learner.sees(/Greetings/);
});

test('a lesson', async () => {
  await learner.press('Start lesson');
  for (let page = 1; page < 14; page += 1) {
    await learner.sees(new RegExp(`${page} / 14`));
    await learner.press('Next');
  }
  await learner.press('Finish');
  await learner.press('Skip to Home');
});

test('a grade', () => gradeOne(10));

test('a search, once the full dictionary has come', async () => {
  await learner.search('aardvark');
  await learner.sees(/Orycteropus/);
});

test('a reload offline', async () => {
  await learner.driver.executeScript(async () => void (await navigator.serviceWorker.ready));
  site.stop();
  // WebDriver's own refresh is a hard one, which goes round the service worker.
  await learner.driver.executeScript(() => {
    document.body.replaceChildren();
    location.reload();
  });
  await learner.sees(/Orycteropus/);
});

test('a backup', async () => {
  await openBackupScreen();
  await learner.sees(/You have 14 cards and 1 review\b/);
  await learner.press('Save a backup');
  const isWhole = (path) => readFileSync(path, 'utf8').includes('checksum');
  backup = await learner.driver.wait(
    () => globSync(join(downloads, '*.jsonl')).find(isWhole),
    60_000,
  );
  assert.match(readFileSync(backup, 'utf8'), /こんにちは/);
});

test('a restore', async () => {
  await learner.driver.get(site.url);
  await gradeOne(9);
  await openBackupScreen();
  await learner.sees(/14 cards and 2 reviews/);
  await learner.chooseFile('Restore a backup', backup);
  await learner.press('Restore');
  await learner.sees(/The backup has been restored/);
  await openBackupScreen();
  await learner.sees(/You have 14 cards and 1 review\b/);
});
