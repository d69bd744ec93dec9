import { readFileSync } from 'node:fs';
import { testAccess } from './support/access.js';
import { chooseFile } from './support/chooseFile.js';
import { expect, FULL_APP, test } from './support/test.js';

const LIST = [
  'Word,Reading,Meaning',
  '食べる,たべる,to eat',
  '学校,がっこう,school',
  'たべる,,to eat',
  '猫缶詰機,ねこかんづめき,"a machine that cans cat food, as seen on a factory tour in Shizuoka"',
].join('\r\n');

async function openDeck(learner) {
  await learner.openTab('Review');
  await learner.press('Deck');
}

const rowsOf = (page) => page.getByTestId('cards').getByRole('button', { name: /[ぁ-龥]/ });

test('a file is imported, browsed and changed, and the export imports again', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await openDeck(learner);
  await learner.press('Import words');
  await chooseFile(learner, 'empty.csv', '');
  await expect(page.getByRole('alert')).toBeVisible();
  await chooseFile(learner, 'words.csv', LIST);
  // On the starter, a word that is not found may well be real.
  await learner.sees('2 cards to add');
  await learner.sees('Only the starter dictionary is here');
  await learner.tap(page.getByRole('switch'));
  await learner.press('Add as new');
  await learner.sees('3 cards added');
  await learner.press('Done');

  await page.getByRole('searchbox').fill('gakkou');
  await expect(rowsOf(page)).toHaveCount(1);
  await learner.tap(rowsOf(page).first());
  await page.getByLabel('Your note').fill('=SUM(A1)');
  await learner.press('Back');
  await page.getByRole('searchbox').fill('sum(');
  await expect(rowsOf(page)).toHaveText([/学校/]);
  await learner.press('Select');
  await learner.press('Select all');
  await learner.sees('1 card selected');
  await learner.press('Suspend');
  await learner.press('Clear the search');
  await expect(rowsOf(page)).toHaveText([/猫缶詰機.*New/, /学校.*Suspended/, /食べる.*New/]);

  const download = page.waitForEvent('download');
  await learner.press('Export deck');
  const exported = readFileSync(await (await download).path());
  expect(exported.toString()).toContain(`"'=SUM(A1)"`);
  await learner.press('Import words');
  await chooseFile(learner, 'deck.csv', exported);
  await learner.sees('3 in your deck');
  await learner.sees('0 cards to add');
});

test('“I know this” on a word and a lesson skips the new cards, and is undone', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.search('taberu');
  await learner.tap(learner.results.first());
  await learner.press('I know this');
  await learner.sees('In deck');
  await page.reload();
  await learner.press('Known · Undo');
  await learner.sees('Add to flashcards');
  await learner.press('Back');

  await learner.openTab('Learn');
  await learner.press(/Greetings/);
  await learner.press('I know this whole lesson');
  await learner.press('Mark as known');
  await learner.sees(/cards marked as known/);
  await learner.press('Back');
  await learner.openTab('Home');
  await learner.seesFigure('New cards', 0);
  await learner.openTab('Review');
  await learner.sees(/Your next review is in \d+ days/);
});

test.describe('with the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('the deck’s search finds a card by a spelling that it does not show', async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await learner.takeNextLesson();
    await learner.search('tsubuyaku');
    await learner.tap(learner.results.first());
    await learner.press('Add to flashcards');
    await learner.press('Back');
    await openDeck(learner);
    await page.getByRole('searchbox', { name: 'Search your deck' }).fill('呟く');
    await expect(rowsOf(page)).toHaveText([/^つぶやく/]);
  });
});

test('a long list is read on as it is scrolled', async ({ page, site, learner }) => {
  await learner.start(site.url);
  await openDeck(learner);
  await learner.press('Import words');
  await page
    .getByLabel('Your list')
    .fill(Array.from({ length: 100 }, (_, at) => `猫${at}号`).join('\n'));
  await learner.press('Look up these words');
  await learner.tap(page.getByRole('switch'));
  await learner.press('Add as known');
  await learner.press('Done');
  await learner.sees('100 cards');
  await expect(async () => {
    await page.getByTestId('cards').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(learner.button(/^猫0号/)).toBeVisible({ timeout: 200 });
  }).toPass();
});

testAccess('the deck’s screens are', async ({ page, site, learner, check }) => {
  await learner.start(site.url);
  await openDeck(learner);
  await learner.press('Import words');
  await page.getByLabel('Your list').fill(LIST);
  await check('Look up these words');
  await learner.press('Look up these words');
  await check('2 cards to add');
  await learner.tap(page.getByRole('switch'));
  await learner.press('Add as known');
  await check('3 cards marked as known');
  await learner.press('Done');
  await check('3 cards');
  await learner.press('Filter');
  await check('Sort by');
  await learner.press('Show the cards');
  await learner.press(/^食べる/);
  await check('History');
  await learner.press('Open the word');
  await check('Known · Undo');
  await learner.press('Back');
  await learner.press('Back');
  await learner.press('Progress');
  await check('Reviews to come');
  await learner.press('Back');
  await learner.press('Select');
  await learner.press('Select all');
  await check('3 cards selected');
});
