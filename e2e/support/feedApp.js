import { rmSync } from 'node:fs';
import { STARTER } from '../../scripts/web/buildStarterWeb.js';
import { buildWeb } from '../../scripts/web/buildWeb.js';
import { startFileServer } from '../../scripts/web/fileServer.js';
import { startFeedServer } from '../../testing/feedServer.js';
import { isOfSite, expect, test as base } from './test.js';

/** Tests of an app that was built with the address of a feed on another origin. */
export const feedTest = base.extend({
  feedApp: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use, { workerIndex }) => {
      const feed = await startFeedServer();
      const outFolder = `${STARTER.outFolder}-news-${workerIndex}`;
      await buildWeb({ ...STARTER, outFolder, newsUrl: feed.url });
      await use({ feed, outFolder });
      feed.stop();
      rmSync(outFolder, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  feed: ({ feedApp: { feed } }, use) => use(Object.assign(feed, { answer: [], requests: 0 })),

  async site({ feedApp: { feed, outFolder }, context }, use) {
    const site = await startFileServer(outFolder);
    const seen = [];
    context.on('request', (request) => seen.push(request.url()));
    context.on('weberror', (error) => seen.push(error.error().stack));
    await use(site);
    site.stop();
    expect(seen.filter((url) => url !== feed.url && !isOfSite(site, url))).toEqual([]);
  },
});
