/** @type {import('../capture.js').Scene} */
export default async function study({ page, learner, picture, url }) {
  await picture('home', 'First verbs');
  await learner.press('Continue lesson');
  await picture('lesson', 'Example');
  await learner.press('Back');
  await learner.openTab('Learn');
  await picture('learn', 'Numbers and verbs');

  await page.goto(`${url}?lesson/phrases-restaurants`);
  await picture('lesson-phrase', 'When');
  await page.goto(`${url}?phrase/where-is-the-toilet`);
  await picture('phrase', 'When');
  await page.goto(url);

  await learner.openTab('Dictionary');
  await picture('dictionary-idle', 'Any conjugated form');
  await learner.search('morning');
  await picture('dictionary', '今朝');
  await learner.search('neko');
  await learner.tap(learner.results.first());
  await picture('word', 'Meanings');
  await learner.press('Back');

  await learner.openTab('Review');
  // Past the cards that were missed last time, whose intervals all look alike.
  for (let done = 0; done < 6; done += 1) await learner.grade('Good');
  await picture('review-front', 'Show');
  await learner.press('Show');
  await picture('review-back', 'Again');
  await learner.press(/^Good,/);
  await learner.sees('Show');
  await learner.reviewAll();
  await picture('review-summary', 'Accuracy');

  await learner.openTab('Home');
  await learner.press('Settings');
  await picture('settings', 'Theme');
  await learner.press('Reset progress');
  await picture('reset', 'Reset progress?');
  await learner.press('Cancel');
  await learner.press('About and credits');
  await picture('about', 'Kotoba Note');

  await learner.press('Back');
  await learner.press('Back');
  await learner.openTab('Dictionary');
  // The tab reads its search again as it comes to the front, and that must not be what fails.
  await page.waitForTimeout(500);
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
  await learner.tap(learner.results.first());
  await picture('error', 'Something went wrong');
}
