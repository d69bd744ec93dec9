import { firstFoils, overlap } from './foils.js';

const face = (row) => {
  const [headword, reading, meaning] = row.split('|');
  return { headword, reading, meaning };
};

test.each([
  ['暑い|あつい|hot', '厚い|あつい|thick', true],
  ['決める|きめる|to decide', '決まる|きまる|to be decided', true],
  ['明日|あした|tomorrow', '明日|あす|the next day', true],
  ['私|わたし|I', '僕|ぼく|I', true],
  ['行く|いく|to go', '来る|くる|to come', false],
  ['dog||Hund', 'cat||Katze', false],
  ['犬|いぬ|собака', '猫|ねこ|кошка', false],
])('%s and %s overlap: %s', (a, b, expected) => {
  expect(overlap(face(a), face(b))).toBe(expected);
});

test('foils overlap neither the answer nor each other, and three are needed', () => {
  const [answer, ...others] = [
    'a|a|hot',
    'b|b|hot water',
    'c|c|cold',
    'd|d|a cold',
    'e|e|wet',
    'f|f|dry',
  ].map(face);
  expect(firstFoils(answer, others).map(({ meaning }) => meaning)).toEqual(['cold', 'wet', 'dry']);
  expect(firstFoils(answer, others.slice(0, -1))).toBeNull();
});
