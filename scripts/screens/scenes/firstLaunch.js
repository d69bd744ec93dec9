import { Learner } from '../../browser/Learner.js';

export const isFreshInstall = true;

/** @type {import('../capture.js').Scene} */
export default async function firstLaunch({ page, url, picture }) {
  await picture('welcome', 'Start learning');
  const secondTab = new Learner(await page.context().newPage());
  await secondTab.page.goto(url);
  await picture('launch', 'The app is open elsewhere', secondTab);
}
