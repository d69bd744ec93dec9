import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { peerFoils } from './peerFoils.js';

const entries = [
  ['立腹 りっぷく', 'anger; offence'],
  ['激昂 げっこう', 'rage; fury'],
  ['憤怒 ふんぬ', 'wrath; anger; rage'],
  ['癇癪 かんしゃく', 'tantrum / anger'],
  ['腹立ち はらだち', 'vexation'],
  ['卵 たまご', 'egg'],
  ['山 やま', 'mountain'],
  ['傘 かさ', 'umbrella'],
].map(([forms, meaning]) => modelEntry(forms, meaning));
const dictionary = modelDictionary(entries);

/** Each shows only its first gloss. */
const cards = entries.map(({ id, headword, reading, senses }) => {
  return { kind: 'word', key: String(id), headword, reading, meaning: senses[0].glosses[0] };
});
const own = (headword, meaning) => ({ kind: 'own', key: headword, headword, reading: '', meaning });

test.each([
  ['a word', cards[0], cards],
  ['a card of the learner’s own', own('腹の虫', 'anger'), cards],
  ['a word among such cards', cards[0], [own('キレる', 'rage'), ...cards.slice(-3)]],
])('%s that means "anger" is offered no other word for it', async (_, asked, peers) => {
  for (let seed = 0; seed < 10; seed += 1) {
    const foils = await peerFoils(dictionary, asked, peers, seededRandom(seed));
    expect(foils.map(({ meaning }) => meaning).sort()).toEqual(['egg', 'mountain', 'umbrella']);
  }
});

test('words of the course make up for too few peers', async () => {
  const starter = openNodeDatabase('build/test/content.db', { readOnly: true });
  const peers = [own('推し', 'my idol'), own('沼', 'a hobby that swallows you')];
  const foils = await peerFoils(starter, peers[0], peers, seededRandom(1));
  expect(foils).toMatchObject([peers[1], { kind: 'word' }, { kind: 'word' }]);
});
