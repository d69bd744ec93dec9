import { Learner } from '../../browser/Learner.js';
import { PARTS_FOLDER } from '../../web/packFile.js';

export const isFreshInstall = true;

/** A first visit needs two parts, SQLite and the course. */
const PARTS_THAT_ARRIVE = 1;

/** @type {import('../capture.js').Scene} */
export default async function firstVisit({ page, url, picture }) {
  const browser = /** @type {import('@playwright/test').Browser} */ (page.context().browser());
  const newcomer = new Learner(
    await browser.newPage({ viewport: page.viewportSize(), deviceScaleFactor: 2 }),
  );
  let requests = 0;
  await newcomer.page.route(`**/${PARTS_FOLDER}/*`, (route) =>
    ++requests <= PARTS_THAT_ARRIVE ? route.continue() : route.abort(),
  );
  await newcomer.page.goto(url);
  await picture('first-visit', 'The connection to the site was lost', newcomer);
  await newcomer.page.close();
}
