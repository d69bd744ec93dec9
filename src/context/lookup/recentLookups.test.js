import { device } from '../../../testing/native/device.js';
import { startApp } from '../../../testing/phoneApp.js';
import { wordItem } from '../../core/item.js';
import { getRecentLookups, saveLookup } from '../../data/learner/recentLookups.js';

test('only the last ten are kept, in their order, while the clock runs backwards', async () => {
  device.reset('android');
  const { learner } = (await startApp()).databases;
  const ids = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 5];
  for (const [at, id] of ids.entries()) await saveLookup(learner, wordItem(id), 2e12 - at);
  expect(await getRecentLookups(learner)).toEqual([5, 12, 11, 10, 9, 8, 7, 6, 4, 3].map(wordItem));
  expect(await learner.query('SELECT count(*) AS count FROM recent_lookup')).toEqual([
    { count: 10 },
  ]);
});
