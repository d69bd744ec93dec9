import { launchOptions } from '../../scripts/browser/launchOptions.js';
import { Learner } from '../../scripts/browser/Learner.js';
import { test as base } from './test.js';

export const test = base.extend({
  /** Starts a browser on this test's profile on disk, where other tests use a private window. */
  async openProfile({ playwright }, use, testInfo) {
    let context;
    await use(async (options) => {
      await context?.close();
      const folder = testInfo.outputPath('profile');
      context = await playwright.chromium.launchPersistentContext(folder, {
        ...launchOptions,
        ...options,
      });
      const page = await context.newPage();
      return { context, page, learner: new Learner(page) };
    });
    await context?.close();
  },
});

/** Gives a function that sets the site's quota in bytes, or with none lifts it. */
export async function quotaOf(page, site) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(site.url);
  return (quotaSize) => devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

export const isKeptOffline = (page) =>
  page.evaluate(async () => {
    const { active } = await navigator.serviceWorker.ready;
    if (active.state !== 'activated') await new Promise((done) => (active.onstatechange = done));
  });

/** Has the browser look for a new version. Gives "activated", or "redundant" if it was refused. */
export const update = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    while (!['activated', 'redundant'].includes(installing.state)) {
      await new Promise((resolve) => (installing.onstatechange = resolve));
    }
    return installing.state;
  });
