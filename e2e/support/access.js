import AxeBuilder from '@axe-core/playwright';
import { findLayoutFaults } from './layoutFaults.js';
import { expect, test } from './test.js';

const SETUPS = [
  { width: 360, height: 640, colorScheme: 'light', textPercent: 100 },
  { width: 360, height: 640, colorScheme: 'dark', textPercent: 200 },
  // The largest text at which things still stand side by side.
  { width: 360, height: 640, colorScheme: 'light', textPercent: 137.5 },
  { width: 800, height: 360, colorScheme: 'dark', textPercent: 100 },
  { width: 430, height: 932, colorScheme: 'light', textPercent: 200 },
];

/**
 * Makes a test of a tour for each size, theme and text size. The tour calls `check` at each screen,
 * with text that shows it to be ready.
 */
export function testAccess(what, tour) {
  for (const { width, height, colorScheme, textPercent } of SETUPS) {
    test(`${what} accessible at ${width}×${height}, ${colorScheme}, text at ${textPercent}%`, async ({
      page,
      site,
      learner,
    }, testInfo) => {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.setFontSizes', {
        fontSizes: { standard: (16 * textPercent) / 100 },
      });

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

      await tour({ page, site, learner, check, textPercent });
    });
  }
}
