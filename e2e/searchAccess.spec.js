import { testAccess } from './support/access.js';

testAccess('sentences, phrases and typos in search are', async ({ site, learner, check }) => {
  await learner.start(site.url);
  await learner.search('watashi wa gakusei desu');
  await check('Word by word');
  await learner.search('where is the toilet');
  await check('Phrase');
  await learner.search('hosptial');
  await check('Nothing matches that spelling');
});
