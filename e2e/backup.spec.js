import { readFileSync } from 'node:fs';
import {
  closeApp,
  readStoredFile,
  storeSettings,
  writeStoredFile,
} from '../scripts/browser/storedFiles.js';
import { testAccess } from './support/access.js';
import { expect, setClock, test } from './support/test.js';

const FIXTURE = readFileSync('testing/formats/backup-2.jsonl');
const AT_RISK = 'This browser may erase your progress.';

/** Stands in for the browser's answer, and counts the questions in `window.timesAsked`. */
const answerStorage = (page, isGranted) =>
  page.addInitScript((answer) => {
    window.timesAsked = 0;
    navigator.storage.persisted = async () => false;
    navigator.storage.persist = async () => ++window.timesAsked && answer;
  }, isGranted);

async function download(learner, buttonName) {
  const [file] = await Promise.all([
    learner.page.waitForEvent('download'),
    learner.press(buttonName),
  ]);
  return { name: file.suggestedFilename(), buffer: readFileSync(await file.path()) };
}

async function choose(learner, { name = 'backup.jsonl', buffer }) {
  const [dialog] = await Promise.all([
    learner.page.waitForEvent('filechooser'),
    learner.press('Restore a backup'),
  ]);
  await dialog.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function openBackupScreen(learner) {
  await learner.press('Settings');
  await learner.press('Backup and restore');
  await learner.sees(/^You have/);
}

const pagesOf = ({ buffer }) =>
  buffer
    .toString()
    .split('\n')
    .filter((line) => line.startsWith('{"table"'));

test('a second restore says what it drops, and a reset what stays', async ({ site, learner }) => {
  await learner.start(site.url);
  await learner.takeNextLesson();
  await openBackupScreen(learner);
  await choose(learner, { buffer: FIXTURE });
  await learner.press('Restore');
  await learner.sees('Earlier data');
  await choose(learner, { buffer: FIXTURE });
  await learner.sees(/This deletes the earlier data .* \(14 cards and 0 reviews\), for good/);
  await learner.press('Restore');
  await learner.sees(/^6 cards and 8 reviews, set aside/);
  await learner.press('Back');
  await learner.press('Reset progress');
  await learner.sees(/stay\. So does the earlier data .* \(6 cards and 8 reviews\)/);
});

test('restored data still opens once the browser has lost its IndexedDB', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await openBackupScreen(learner);
  await choose(learner, { buffer: FIXTURE });
  await learner.press('Restore');
  await learner.sees('The backup has been restored.');
  const holdings = await page.getByText(/^You have [1-9]/).textContent();

  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('kotoba').onsuccess = resolve)),
  );
  await page.reload();
  await learner.sees(new RegExp(holdings.match(/^You have \d+ cards and \d+ reviews/)[0]));
});

test('a backup made with unreadable settings leaves good ones alone', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.takeNextLesson();
  await storeSettings(page, '{"theme":');
  await page.goto(`${site.url}?backup`);
  await learner.sees('a backup may hold only your cards and progress');
  const saved = await download(learner, 'Save a backup');
  await learner.press('Yes, I have it');
  await learner.sees('Backup saved with your cards and progress only');

  await choose(learner, { buffer: FIXTURE });
  await learner.press('Restore');
  await learner.sees('You have 6 cards');
  await choose(learner, saved);
  await learner.sees('This backup has no settings or streak, so yours stay.');
  await learner.press('Restore');
  await learner.sees(/^You have \d+ cards and 0 reviews/);
  await page.goto(`${site.url}?settings`);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('backup, wipe and restore gives the same tables, and can be taken back', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.takeNextLesson();
  await learner.reviewAll();
  await learner.openTab('Home');
  await openBackupScreen(learner);
  const saved = await download(learner, 'Save a backup');
  expect(saved.name).toMatch(/^kotoba-note-backup-[\d-]{10}\.jsonl$/);

  await learner.press('Back');
  await learner.choose('Dark');
  await learner.press('Reset progress');
  await learner.press('Reset');
  await learner.press('Backup and restore');
  await choose(learner, saved);
  await learner.press('Restore');
  await learner.sees('The backup has been restored.');
  await page.reload();
  await learner.sees(/^You have \d+ cards and 10 reviews/);
  expect(pagesOf(await download(learner, 'Save a backup'))).toEqual(pagesOf(saved));
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

  await learner.press('Bring it back');
  await learner.press('Bring back');
  await learner.sees('You have 0 cards and 0 reviews');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a phone’s backup restores before Welcome is answered, and again and again', async ({
  page,
  site,
  learner,
}) => {
  await page.goto(`${site.url}?backup`);
  await learner.sees('No backup yet');
  for (let time = 0; time < 6; time += 1) {
    await choose(learner, { buffer: FIXTURE });
    await learner.press('Restore');
    await learner.sees('You have 6 cards and 8 reviews');
  }
  await learner.press('Back');
  await learner.sees('Cards due');
});

test('a page that is closed before the yes keeps its own data', async ({ page, site, learner }) => {
  await learner.start(site.url);
  await openBackupScreen(learner);
  await choose(learner, { buffer: FIXTURE });
  await learner.sees('Restore this backup?');
  await page.reload();
  await learner.sees('You have 0 cards and 0 reviews');
});

test('lasting storage is asked for after the first lesson, and a yes leaves Home alone', async ({
  page,
  site,
  learner,
}) => {
  await answerStorage(page, true);
  await learner.start(site.url);
  expect(await page.evaluate('timesAsked')).toBe(0);
  await learner.takeNextLesson();
  await expect.poll(() => page.evaluate('timesAsked')).toBe(1);
  await expect(page.getByText(AT_RISK)).toBeHidden();
});

test('while it is refused Home says so, until a backup, and again when that is old', async ({
  page,
  site,
  learner,
}) => {
  await answerStorage(page, false);
  await learner.start(site.url);
  await expect(page.getByText(AT_RISK)).toBeHidden();
  await learner.takeNextLesson();
  await page.reload();
  await learner.sees(AT_RISK);
  expect(await page.evaluate('timesAsked')).toBe(0);

  await page.evaluate(() => {
    const prompt = async () => (window.wasPrompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await learner.press('Install the app');
  expect(await page.evaluate('wasPrompted')).toBe(true);

  await setClock(page, '2031-03-01T12:00');
  await download(learner, 'Save a backup');
  await learner.sees('Was the backup saved?');
  await page.reload();
  await learner.sees(AT_RISK);
  await download(learner, 'Save a backup');
  await learner.press('No');
  await learner.sees(AT_RISK);
  await download(learner, 'Save a backup');
  await learner.press('Yes, I have it');
  await learner.sees('Backup saved.');
  await setClock(page, '2031-03-07T12:00');
  await learner.sees('Friday, 7 March');
  await expect(page.getByText(AT_RISK)).toBeHidden();
  await setClock(page, '2031-03-08T12:00');
  await learner.sees('Your last backup is from 1 Mar.');
});

test('in place of a reminder, a browser offers a daily calendar entry', async ({
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.press('Settings');
  await learner.press('Decrease reminder hour');
  await learner.sees('Daily reminder at 18:00');
  const { name, buffer } = await download(learner, 'Add to calendar');
  expect(name).toBe('kotoba-note-reminder.ics');
  expect(buffer.toString()).toMatch(/DTSTART:\d{8}T180000\r\n[^]*RRULE:FREQ=DAILY/);
});

testAccess('backups and reminders are', async ({ page, site, learner, check }) => {
  await learner.start(site.url);
  await learner.press('Settings');
  await learner.button('Add to calendar').scrollIntoViewIfNeeded();
  await check('Daily reminder at 19:00');
  await learner.press('Backup and restore');
  await check('No backup yet');
  await choose(learner, {
    name: 'kotoba-note-backup-2027-03-03.jsonl',
    buffer: FIXTURE.subarray(0, 900),
  });
  await check('cut short');
  await choose(learner, { buffer: FIXTURE });
  await check('Restore this backup?');
  await learner.press('Restore');
  await check('Earlier data');

  await setClock(page, '2031-03-01T12:00');
  await learner.press('Back');
  await learner.press('Back');
  await learner.button('Install the app').scrollIntoViewIfNeeded();
  await check(AT_RISK);

  await closeApp(page);
  const damaged = (await readStoredFile(page, 'learner-2.db')).fill(0xa5, 8192);
  await writeStoredFile(page, 'learner-2.db', damaged);
  await page.goto(site.url);
  await check('The file with your cards is damaged');
  await choose(learner, { buffer: FIXTURE });
  await check('Restore this backup?');
  await learner.press('Restore');
  await learner.sees('Cards due');
});
