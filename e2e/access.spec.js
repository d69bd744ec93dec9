import { testAccess } from './support/access.js';
import { expect, FULL_APP, test } from './support/test.js';

test.use({ appFolder: FULL_APP });

testAccess('the daily screens are', async ({ page, site, learner, check, textPercent }) => {
  await page.goto(site.url);
  await check('Start learning');
  await expect(page.getByText('Start learning')).toHaveCSS(
    'font-size',
    `${(16 * textPercent) / 100}px`,
  );
  await learner.press('Start learning');
  await check('No cards yet');
  await learner.openTab('Review');
  await check('Study new cards');
  await learner.openTab('Dictionary');
  await check('Any conjugated form');
  await learner.search('international');
  await check('国際');
  await learner.search('かけました');
  await check('polite past');
  await learner.search('掛ける');
  await learner.tap(learner.results.first());
  await check('Meanings');
  await learner.press('Back');
  await learner.openTab('Learn');
  await check('Greetings');
  await learner.choose('N1');
  await check(/of \d{3} lessons/);
  await learner.openTab('Home');
  await learner.press('Start lesson');
  await learner.readToTheEnd();
  await check('Finish');
  await learner.press('Finish');
  await learner.press('Skip to Home');
  await check('Review 10 cards');
  await learner.press('Review 10 cards');
  await check('Show');
  await learner.press('Show');
  await check('Again');
  await learner.press(/^Again,/);
  await expect(learner.cardsLeft).toHaveText('9 left');
  await learner.reviewAll();
  await check('Accuracy');
  await learner.openTab('Home');
  await learner.press('Settings');
  await check('Theme');
  await learner.press('Reset progress');
  await expect(learner.button('Cancel').locator('..')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        () => document.querySelectorAll('[role="dialog"] [style*="opacity: 1"]').length,
      ),
    )
    .toBeGreaterThan(0);
  await check('Reset progress?');
  await page.keyboard.press('Escape');
  await learner.press('About and credits');
  await check('JMdict of');
});
