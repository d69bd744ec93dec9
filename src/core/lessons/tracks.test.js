import { tracksFrom } from './tracks.js';

test('lessons go on upwards from the target before they go back down', () => {
  expect(tracksFrom('N3')).toEqual(['N3', 'N2', 'N1', 'N4', 'N5', 'JFT']);
});

test('after JFT Basic come the levels, easiest first', () => {
  expect(tracksFrom('JFT')).toEqual(['JFT', 'N5', 'N4', 'N3', 'N2', 'N1']);
});
