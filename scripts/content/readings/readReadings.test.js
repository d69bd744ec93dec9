import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readReadings } from './readReadings.js';

const WHOLE = [
  '# Rain',
  'part\tjapanese\tenglish\tanswers',
  'title\t雨[あめ]',
  'paragraph\t雨[あめ] です。\tIt is raining.',
  'question\t\tWhat falls?\tRain | Snow | Leaves | Ash',
  '# End',
].join('\n');

function read(text) {
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-readings-'));
  mkdirSync(join(folder, 'readings/n5'), { recursive: true });
  writeFileSync(join(folder, 'readings/n5/01-rain.tsv'), text);
  try {
    return readReadings(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('a reading takes its id and level from its place', () => {
  expect(read(WHOLE)).toMatchObject([
    { id: 'n5-rain', level: 'N5', questions: [{ answers: ['Rain', 'Snow', 'Leaves', 'Ash'] }] },
  ]);
});

test.each([
  ['雨[あめ] です', '雨 です', /:4: .*needs its kana/],
  ['\tIt is raining.', '', /:4: .*"english"/],
  ['Snow', 'Rain', /:5: give 4 different answers/],
  ['title', 'heading', /:3: a part is/],
])('%j changed to %j is refused', (whole, broken, message) => {
  expect(() => read(WHOLE.replace(whole, broken))).toThrow(message);
});
