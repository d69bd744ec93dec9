// Firefox's private window refuses the private file system to page and worker alike, as this does.
import { expect, FULL_APP, test } from './support/test.js';

const REFUSE_FILES = `navigator.storage.getDirectory = async () => {
  throw new DOMException('Security error when calling GetDirectory', 'SecurityError');
};`;

test('a private window says what it is, and all works until the page goes', async ({
  page,
  site,
  learner,
}) => {
  site.folder = FULL_APP;
  site.intercept = (file, bytes, response) =>
    file.includes('sqliteWorker') && response.end(REFUSE_FILES + bytes);
  await page.addInitScript(REFUSE_FILES);
  await page.goto(site.url);
  await learner.sees('This is a private window');
  await learner.press('Start learning');
  await learner.takeNextLesson();
  await learner.sees('your cards go when the page is closed or reloaded');
  await expect(learner.button('Review 10 cards')).toBeVisible();

  await learner.press('Settings');
  await learner.press('Backup and restore');
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    learner.press('Restore a backup'),
  ]);
  await dialog.setFiles('testing/formats/backup-2.jsonl');
  await learner.press('Restore');
  await learner.sees('You have 6 cards');
  await learner.press('Bring it back');
  await learner.press('Bring back');
  await learner.sees('You have 14 cards');
  await learner.press('Back');
  await learner.press('Back');

  // Only the full dictionary has it.
  await learner.search('aardvark');
  await learner.sees('Orycteropus');
});
