import { expect, test } from './support/test.js';

test.beforeEach(({ site, learner }) => learner.start(site.url));

test('a blank box is idle, and names the starter dictionary', async ({ learner }) => {
  await learner.search('qqqq');
  await learner.sees('No matches — try kana or a shorter word.');
  await learner.searchBox.fill(' \u3000');
  await learner.sees('This is the starter dictionary');
  await learner.press(/^Any conjugated form/);
  await expect(learner.results.first()).toContainText(/^飲む.*polite past/);
});

test('the box keeps what was typed, and the focus, while results change', async ({
  page,
  learner,
}) => {
  await learner.search('か');
  await learner.results.nth(9).scrollIntoViewIfNeeded();
  await learner.searchBox.fill('ｔａ');
  await page.waitForURL(/q=%EF/);
  await expect(learner.results.first()).toBeInViewport();
  await page.keyboard.type('ｂｅ');
  await expect(learner.searchBox).toHaveValue('ｔａｂｅ');
  await expect(learner.results.first()).toContainText('食べ');
});

test('markup and SQL are searched as text, also from the address', async ({ page, learner }) => {
  const text = `<img src=x>'; DROP TABLE entry; --%_?&#/`;
  await learner.search(text);
  await page.reload();
  await expect(learner.searchBox).toHaveValue(text);
  await learner.sees('No matches');
});

test('a pasted megabyte is refused, and search goes on', async ({ page, learner }) => {
  await learner.openTab('Dictionary');
  await learner.searchBox.focus();
  await page.keyboard.insertText('食べる '.repeat(250_000));
  await learner.sees('That search is too long');
  await learner.press('Clear the search');
  await learner.search('taberu');
  await expect(learner.results.first()).toContainText('食べる');
});

test('Japanese is drawn in the bundled font', async ({ page, learner }) => {
  await learner.search('曜');
  for (const element of [learner.searchBox, learner.results.first().getByText(/曜/).first()]) {
    await expect(element).toHaveCSS('font-family', /NotoSansJP-Regular/);
  }
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toContain('loaded');
});

test('a sentence is listed word by word, and each opens', async ({ learner }) => {
  await learner.search('電車が遅れています');
  await learner.sees('Word by word');
  await expect(learner.results).toContainText([/^電車/, /^が/, /^遅れる.*polite progressive/]);
  await learner.tap(learner.results.nth(2));
  await learner.sees('Meanings');
});

test('a typo is mended, and said so, but the box keeps it', async ({ learner }) => {
  await learner.search('hosptial');
  await learner.sees('Showing “hospital”');
  await expect(learner.results.first()).toContainText('病院');
  await expect(learner.searchBox).toHaveValue('hosptial');
});

test('a phrase is found by its English, and opens', async ({ page, learner }) => {
  await learner.search('where is the toilet');
  await expect(learner.results.first()).toContainText(/^Phrase.*どこ/);
  await learner.tap(learner.results.first());
  await page.waitForURL(/phrase\//);
});

test('"with" makes a card that teaches "with"', async ({ learner }) => {
  await learner.search('with');
  await learner.tap(learner.results.filter({ hasText: /^と/ }).first());
  await learner.press('Add to flashcards');
  await learner.press('Back');
  await learner.openTab('Review');
  await learner.press(/^Show/);
  await learner.sees(/\bwith\b/);
});
