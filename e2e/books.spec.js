import { SMALL_BOOK } from '../testing/epub.js';
import { testAccess } from './support/access.js';
import { chooseFile } from './support/chooseFile.js';
import { expect, test } from './support/test.js';

const lines = (page) => page.getByRole('img');

async function openShelf(learner, site) {
  await learner.start(site.url);
  await learner.openTab('News');
  await learner.choose('Your texts');
}

/** Scrolls until a line is at the top, as rows are drawn below it, and waits for the place to be saved. */
async function scrollTo(page, name) {
  const line = page.getByRole('img', { name });
  await lines(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(line).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const topOf = (element) => (element.scrollIntoView(), element.getBoundingClientRect().top);
  await expect.poll(() => line.evaluate(topOf)).toBeLessThan(100);
  await page.mouse.wheel(0, 5);
  await page.waitForTimeout(700);
}

test('a book reopens where it was left, also after a reload and from a backup', async ({
  page,
  site,
  learner,
}, testInfo) => {
  await openShelf(learner, site);
  await chooseFile(learner, 'book.epub', SMALL_BOOK);
  await expect(lines(page).nth(1)).toContainText(/ルーム.*ともだち/);
  await learner.press('Chapters');
  await learner.press(/^夜/);
  await scrollTo(page, /^20番/);
  const reopensThere = () => expect(lines(page).first()).toHaveAccessibleName(/^20番の店/);
  await page.reload();
  await reopensThere();

  await page.goto(`${site.url}?backup`);
  const download = page.waitForEvent('download');
  await learner.press('Save a backup');
  const backup = testInfo.outputPath('backup.jsonl');
  await (await download).saveAs(backup);
  await page.goto(`${site.url}?chapters/1`);
  await learner.press('Delete this text');
  await learner.press('Delete text');
  await learner.sees('Nothing of yours yet');
  await page.goto(`${site.url}?backup`);
  const chooser = page.waitForEvent('filechooser');
  await learner.press('Restore a backup');
  await (await chooser).setFiles(backup);
  await learner.press('Restore');
  await learner.sees(/restored/);

  await page.goto(`${site.url}?news?shelf=own`);
  await learner.press(/^雨の日/);
  await reopensThere();
  await learner.press('Earlier lines');
  await expect(lines(page).first()).toHaveAccessibleName(/^[6-9]番/);
  await learner.press('From the start');
  await expect(lines(page).first()).toHaveAccessibleName('夜');
});

test('a practice text reopens where it was left, and its unknown words become a list', async ({
  page,
  site,
  learner,
}) => {
  await openShelf(learner, site);
  await learner.choose('Practice');
  await learner.choose('N1');
  await learner.press(/Read next/);
  await learner.press('Unknown words');
  await learner.tap(page.getByRole('checkbox').first());
  await learner.press('Add 1 to a list');
  await learner.press('Make the list');
  await learner.sees('1 card added');
  await learner.press('Back');

  const [title, second] = await Promise.all(
    [0, 2].map((at) => lines(page).nth(at).getAttribute('aria-label')),
  );
  await scrollTo(page, second);
  await learner.press('Back');
  await learner.press(new RegExp(`^${title}`));
  await expect(lines(page).first()).toHaveAccessibleName(second);
});

testAccess('A book, its chapters and its words are', async ({ page, site, learner, check }) => {
  await openShelf(learner, site);
  await chooseFile(learner, 'book.pdf', '%PDF');
  await check('This kind of file cannot be read');
  await chooseFile(learner, 'book.epub', SMALL_BOOK);
  await learner.press('Unknown words');
  await learner.tap(page.getByRole('checkbox').first());
  await check('I know these');
  await learner.press('Back');
  await learner.press('Chapters');
  await check('You are here');
  await learner.press('Back');
  await scrollTo(page, /^5番/);
  await page.reload();
  await check('Earlier lines');
});
