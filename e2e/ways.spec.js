// Review by typing, by ear and by hand, and "Listen and repeat".
import { installDueCards } from '../scripts/browser/installDueCards.js';
import { draw, modelOf } from '../scripts/browser/Writer.js';
import { openNodeDatabase } from '../scripts/sqlite/nodeDatabase.js';
import { wordItem } from '../src/core/item.js';
import { getLessons } from '../src/data/content/lessons.js';
import { testAccess } from './support/access.js';
import { expect, FULL_APP, installVoices, JAPANESE_VOICE, test } from './support/test.js';

const [EAT, SCHOOL, BRIDGE, LEND, THOUSAND] = [1358280, 1206730, 1237410, 1411160, 1388740].map(
  wordItem,
);
const EVERY_WAY = { asksRecall: true, asksListen: true, asksWrite: true };

const said = (page) => page.evaluate(() => window.spoken.map(({ text }) => text));
const endSpeech = (page) => page.evaluate(() => window.spoken.at(-1).onend());

async function startWith({ page, site, learner }, cards, settings = EVERY_WAY) {
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await installDueCards(learner, cards, settings);
}

async function someOfN5(count) {
  const db = openNodeDatabase('build/test/content.db', { readOnly: true });
  const lessons = await getLessons(db, 'N5').finally(db.close);
  return lessons.flatMap(({ items }) => items).slice(0, count);
}

test('a recall card takes a second try after a synonym, and shows where a slip is', async ({
  page,
  site,
  learner,
}) => {
  await startWith(
    { page, site, learner },
    [EAT, SCHOOL, THOUSAND].map((word) => ({ ...word, way: 'recall' })),
  );
  const box = page.getByRole('textbox');
  await expect(page.getByTestId('gap').getByRole('img')).toHaveAccessibleName('毎朝パンを（　）。');
  await box.fill('kuu');
  await box.press('Enter');
  await learner.sees('this card wants another word');
  await box.fill('tabemasu');
  await box.press('Enter');
  await learner.sees('Correct: tabemasu');
  await learner.press(/^Good,/);

  await expect(box).toBeFocused();
  await box.fill('gakou');
  await box.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('You typed がこうThe answer is がっこう');
  await learner.press(/^Hard,/);

  await box.focus();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', {
    text: 'せん',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await devTools.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devTools.send('Input.insertText', { text: '千' });
  await expect(box).toHaveValue('千');
  await box.press('Enter');
  await learner.sees('Correct: 千');
});

test('a listening card shows nothing, and a homophone is heard in its sentence', async ({
  page,
  site,
  learner,
}) => {
  await startWith({ page, site, learner }, [{ ...BRIDGE, way: 'listen' }]);
  await learner.sees('Other words sound the same');
  await expect(page.getByRole('main').filter({ visible: true })).not.toContainText('橋');
  await expect.poll(() => said(page)).toEqual(['橋']);
  await endSpeech(page);
  await expect.poll(() => said(page)).toEqual(['橋', expect.stringMatching(/橋.+。$/)]);
});

test('a front has furigana until its kanji are studied, and a setting speaks its back', async ({
  page,
  site,
  learner,
}) => {
  const studied = [...'学校'].map((key) => ({ kind: 'kanji', key }));
  await startWith({ page, site, learner }, [EAT, SCHOOL, ...studied], { speaksByItself: true });
  const furigana = (kana) => page.getByText(kana, { exact: true }).filter({ visible: true });
  await expect(furigana('た').first()).toBeVisible();
  expect(await said(page)).toEqual([]);
  await learner.grade('Good');
  expect(await said(page)).toEqual(['食べる']);
  await expect(page.getByRole('img', { name: '学校', exact: true })).toBeVisible();
  await expect(furigana('がっこう')).toHaveCount(0);

  await page.goto(`${site.url}?lesson/n5-first-verbs`);
  await learner.press('Next');
  await expect.poll(async () => (await said(page)).at(-1)).toBe('飲む');
});

test.describe('with the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('a writing card is drawn from its keyword', async ({ page, site, learner }) => {
    await startWith({ page, site, learner }, [{ kind: 'kanji', key: '山', way: 'write' }]);
    await learner.sees('Draw stroke 1 of 3');
    await expect(page.getByRole('main').filter({ visible: true })).not.toContainText('山');
    for (const stroke of await modelOf('山')) await draw(page, stroke);
    await learner.sees('3 of 3 strokes right first time');
    await learner.grade('Good');
    await learner.sees('All caught up');
  });
});

test('the buttons follow the scheduler and its dial', async ({ page, site, learner }) => {
  await startWith({ page, site, learner }, [EAT], {});
  async function goodDays() {
    await page.goto(`${site.url}?review`);
    await learner.press('Show');
    return Number((await learner.button(/^Good,/).getAttribute('aria-label')).match(/\d+/));
  }
  const cost = async () =>
    Number((await page.getByText('after a year').innerText()).match(/about (\d+)/)[1]);
  expect(await goodDays()).toBe(8);
  await page.goto(`${site.url}?settings`);
  await learner.choose('FSRS');
  const usualCost = await cost();
  const usualDays = await goodDays();
  expect(usualDays).toBeGreaterThan(8);

  await page.goto(`${site.url}?settings`);
  for (let step = 0; step < 5; step += 1) await learner.press('Increase how much to remember');
  await learner.sees('95%');
  expect(await cost()).toBeGreaterThan(usualCost);
  expect(await goodDays()).toBeLessThan(usualDays);
});

test('after a break, Review offers a sitting that ends', async ({ page, site, learner }) => {
  await startWith({ page, site, learner }, await someOfN5(160), {});
  await learner.sees(/Take 40 today.* about 3 more days/);
  await learner.press('Review 40 cards');
  for (let left = 40; left > 0; left -= 1) {
    await expect(learner.cardsLeft).toHaveText(`${left} left`);
    await page.keyboard.press(' ');
    await learner.sees('How well did you remember it?');
    await page.keyboard.press('3');
  }
  await learner.sees('That is enough for today');
  await learner.press('Review them all');
  await expect(learner.cardsLeft).toHaveText('120 left');
});

test('a lesson is played word by word, slowly if asked, and stops when the app is left', async ({
  page,
  site,
  learner,
}) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await page.goto(`${site.url}?lesson/n5-first-verbs`);
  await learner.press('Listen and repeat');
  await learner.press('Play');
  await expect.poll(() => said(page)).toEqual(['食べる']);
  await learner.tap(page.getByRole('switch', { name: 'Slow' }));
  await endSpeech(page);
  await learner.sees('Your turn');
  await expect.poll(() => said(page)).toEqual(['食べる', '毎朝パンを食べます。']);
  expect(await page.evaluate(() => window.spoken.map(({ rate }) => rate))).toEqual([1, 0.7]);
  await endSpeech(page);
  await learner.sees('to drink');
  await learner.tap(page.getByRole('switch', { name: 'Hide text' }));
  await expect(page.getByText('to drink').filter({ visible: true })).toHaveCount(0);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await learner.sees('It stopped when you left the app.');
});

test('with no voice, Listen and repeat says how to install one', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await page.goto(`${site.url}?listen`);
  for (const system of ['Android', 'iPhone and iPad', 'Windows']) await learner.sees(system);
});

testAccess('the ways of reviewing are', async ({ page, site, learner, check }) => {
  await startWith(
    { page, site, learner },
    [
      { ...SCHOOL, way: 'recall' },
      { ...BRIDGE, way: 'listen' },
      { kind: 'kanji', key: '山', way: 'write' },
      { ...LEND, lapses: 5 },
    ],
    { ...EVERY_WAY, scheduler: 'fsrs' },
  );
  await page.getByRole('textbox').fill('gakko');
  await check('Say or type');
  await learner.press('Check');
  await check('You typed');
  await learner.press(/^Good,/);
  await check('Other words sound the same');
  await learner.grade('Good');
  await check('Write the kanji first');
  await learner.grade('Good');
  await check('Recall its reading');
  await learner.press('Show');
  await check('Get help');
  await learner.press(/Get help$/);
  await check('You have missed this 5 times');
  await learner.press('Rest for a week');
  await learner.press('Listen to today’s cards');
  await check('Today’s cards · 1 of 3');
  await page.goto(`${site.url}?settings`);
  await check('How much to remember');
  await installDueCards(learner, await someOfN5(160), {});
  await check('160 cards are waiting');
});
