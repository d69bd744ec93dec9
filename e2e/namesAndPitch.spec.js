import { expect, FULL_APP, test } from './support/test.js';

test.use({ appFolder: FULL_APP });
test.beforeEach(({ site, learner }) => learner.start(site.url));

test('a reading shows its pitch, explains it, and obeys the setting', async ({ page, learner }) => {
  await learner.search('誕生日');
  await learner.results.first().click();
  await expect(page.getByTestId('pitch-3')).toHaveText('たんじょうび');
  await learner.press('たんじょうび. The pitch falls after たんじょ.');
  await learner.sees('Japanese words have pitch, not stress.');

  const word = page.url();
  await learner.press('Back');
  await learner.openTab('Home');
  await learner.press('Settings');
  await page.getByRole('switch', { name: 'Show pitch accent' }).click();
  await expect(page.getByRole('switch', { name: 'Show pitch accent' })).not.toBeChecked();
  await page.goto(word);
  await learner.sees('たんじょうび');
  await expect(page.getByTestId('pitch-3')).toHaveCount(0);
});

test('a name is found by kanji and by romaji, and is not taken apart', async ({
  page,
  learner,
}) => {
  const names = page.getByTestId('names');
  await learner.search('五十嵐');
  await expect(names).toContainText(/五十嵐Surnameいがらし/);
  await expect(page.getByText('storm')).toHaveCount(0);
  await learner.search('sasaki');
  await expect(names).toContainText('佐々木');
});

test('a sentence shows its name, and says what it did not know', async ({ page, learner }) => {
  await learner.search('佐々木さんはズモモンガルです');
  await expect(page.getByTestId('names')).toContainText('ささき');
  await learner.sees(/Not found: “ズモモン/);
});

test('wildcards find a word with a character left out', async ({ learner }) => {
  await learner.search('図？館');
  await expect(learner.results.first()).toContainText('図書館');
});
