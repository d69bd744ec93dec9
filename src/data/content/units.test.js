import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { unitsOf } from '../../core/lessons/units.js';
import { UNIT_TITLES } from '../../core/lessons/unitTitles.js';
import { getLessons } from './lessons.js';

const content = openNodeDatabase('build/test/content.db', { readOnly: true });

test.each(TRACKS)('each unit of %s opens at its lesson, and has 6 to 19 of them', async (track) => {
  const units = unitsOf(track, await getLessons(content, track));
  expect(units.map(({ lessons }) => lessons[0].id)).toEqual(Object.keys(UNIT_TITLES[track]));
  expect(units.filter(({ lessons: { length } }) => length < 6 || length > 19)).toEqual([]);
});

test('JFT Basic teaches what to say in an emergency in its first unit', async () => {
  const [first] = unitsOf('JFT', await getLessons(content, 'JFT'));
  expect(first.lessons.map(({ id }) => id)).toContain('phrases-emergencies');
});
