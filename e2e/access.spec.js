import AxeBuilder from '@axe-core/playwright';
import { findLayoutFaults } from './support/layoutFaults.js';
import { expect, FULL_APP, test } from './support/test.js';

test.use({ appFolder: FULL_APP });

const SETUPS = [
  { width: 360, height: 640, colorScheme: 'light', textPercent: 100 },
  { width: 360, height: 640, colorScheme: 'dark', textPercent: 200 },
  { width: 430, height: 932, colorScheme: 'dark', textPercent: 100 },
  { width: 430, height: 932, colorScheme: 'light', textPercent: 200 },
];

for (const { width, height, colorScheme, textPercent } of SETUPS) {
  test(`every screen is accessible at ${width}×${height}, ${colorScheme}, text at ${textPercent}%`, async ({
    page,
    site,
    learner,
  }, testInfo) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });

    let count = 0;
    async function check(text) {
      await learner.sees(text);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: testInfo.outputPath(`${String(++count).padStart(2, '0')}.png`),
      });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
      expect
        .soft([...serious, ...(await page.evaluate(findLayoutFaults))], `at “${text}”`)
        .toEqual([]);
    }

    await page.goto(site.url);
    await check('Start learning');
    await expect(page.getByText('Start learning')).toHaveCSS(
      'font-size',
      `${(16 * textPercent) / 100}px`,
    );
    await learner.press('Start learning');
    await check('No cards yet');
    await learner.tab('Review').click();
    await check('Study new cards');
    await learner.tab('Dictionary').click();
    await check('Any conjugated form');
    await learner.search('international');
    await check('国際');
    await learner.search('かけました');
    await check('polite past');
    await learner.search('掛ける');
    await learner.results.first().click();
    await check('Meanings');
    await learner.press('Back');
    await learner.tab('Learn').click();
    await check('Greetings');
    await learner.choose('N1');
    await check(/of \d{3} lessons/);
    await learner.tab('Home').click();
    await learner.press('Start lesson');
    await learner.readToTheEnd();
    await check('Finish');
    await learner.press('Finish');
    await check('Review 10 cards');
    await learner.press('Review 10 cards');
    await check('Show');
    await learner.press('Show');
    await check('Again');
    await learner.press(/^Again,/);
    await expect(learner.cardsLeft).toHaveText('9 left');
    await learner.reviewAll();
    await check('Accuracy');
    await learner.tab('Home').click();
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
}
