import { sentencesOf } from '../testing/grammarKey.js';
import { testAccess } from './support/access.js';
import { expect, setClock, test } from './support/test.js';

const [first, second] = sentencesOf('te-wa-ikenai');
const gapField = (page) => page.getByRole('textbox', { name: 'Type it, if you like' });

async function reviewPoint({ page, site, learner }, id) {
  await page.goto(`${site.url}?grammar/${id}`);
  await learner.press('Add to flashcards');
  await learner.press('Back');
  await learner.openTab('Review');
}

test('a grammar lesson follows the first words, and ends in a round and cards', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.takeNextLesson();
  await learner.openTab('Learn');
  await learner.press(/^Lesson 2:/);
  await learner.press('Start lesson');
  await learner.sees('How it is made');
  await learner.readToTheEnd();
  await learner.press('Finish');
  await learner.sees(/grammar points added/);
  await learner.press('Practise now');
  await learner.sees('What belongs in the gap?');
  await expect(page.getByRole('group', { name: 'Options' }).getByRole('button')).toHaveCount(4);
});

test('a gap takes spaces and digits as text, and has another sentence next time', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await setClock(page, '2027-03-01T09:00');
  await reviewPoint({ page, site, learner }, 'te-wa-ikenai');
  await learner.sees(first.translation);
  await gapField(page).pressSequentially('mo 1 desu');
  await expect(gapField(page)).toHaveValue('mo 1 desu');
  await page.keyboard.press('Enter');
  await learner.sees('You typed mo 1 desu');
  await learner.sees(/another way to say it that this card does not know/);
  // The grade is the learner's, whatever was typed.
  await page.keyboard.press('3');
  await learner.sees('All caught up');

  await setClock(page, '2027-03-02T09:00');
  await learner.sees(second.translation);
  await expect(gapField(page)).toBeFocused();
});

test('the Enter that ends composing does not submit', async ({ page, site, learner }) => {
  await learner.start(site.url);
  await reviewPoint({ page, site, learner }, 'te-wa-ikenai');
  await gapField(page).focus();
  const keyboard = await page.context().newCDPSession(page);
  const end = first.kana.length;
  await keyboard.send('Input.imeSetComposition', {
    text: first.kana,
    selectionStart: end,
    selectionEnd: end,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: first.written });
  await expect(gapField(page)).toHaveValue(first.written);
  await page.keyboard.press('Enter');
  await learner.sees(`Correct: ${first.written}`);
});

test('another pattern that fits earns a second try', async ({ page, site, learner }) => {
  const [{ near, kana }] = sentencesOf('te-kudasai');
  await learner.start(site.url);
  await reviewPoint({ page, site, learner }, 'te-kudasai');
  await gapField(page).fill(near[0]);
  await learner.press('Check');
  await learner.sees(/wants another pattern/);
  await gapField(page).fill(kana);
  await learner.press('Check');
  await learner.sees(/^Correct/);
});

testAccess('grammar is', async ({ page, site, learner, check }) => {
  await learner.start(site.url);
  await learner.search('~nakereba naranai');
  await check('must; have to');
  await page.goto(`${site.url}?grammar/te-wa-ikenai`);
  await check('Not to be confused with');
  await reviewPoint({ page, site, learner }, 'te-kudasai');
  await check(/^Recall what fills/);
  await gapField(page).fill('kudasai');
  await learner.press('Check');
  await check('How it is made');

  await learner.search('働く');
  await learner.tap(learner.results.first());
  await learner.press('Add to flashcards');
  await learner.press('Show all forms');
  await check('Polite causative passive');
  await learner.press('Te form: 働いて');
  await check('How it is made');
  await learner.press('Drill this form');
  await check('to work');
  await page.keyboard.type('hatarakite\n');
  await check('See the rule');

  await page.goto(`${site.url}?grammar/te-kudasai`);
  await learner.tap(
    page
      .getByRole('img', { name: /ください。$/ })
      .first()
      .getByText('だ')
      .first(),
  );
  await expect(learner.button(/^Grammar: 〜てください/)).toBeVisible();
  await check(/please do$/);
});
