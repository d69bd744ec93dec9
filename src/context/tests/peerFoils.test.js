import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { peerFoilChooser } from './peerFoils.js';

const entries = [
  ['立腹 りっぷく', 'anger; offence'],
  ['激昂 げっこう', 'rage; fury'],
  ['憤怒 ふんぬ', 'wrath; anger; rage'],
  ['癇癪 かんしゃく', 'tantrum / anger'],
  ['腹立ち はらだち', 'vexation'],
  ['慟哭 どうこく', 'wailing'],
  ['号泣 ごうきゅう', 'crying aloud; wailing'],
  ['嗚咽 おえつ', 'sobbing'],
  ['啜り泣き すすりなき', 'sniffling; sobbing'],
  ['卵 たまご', 'egg'],
  ['山 やま', 'mountain'],
  ['傘 かさ', 'umbrella'],
].map(([forms, meaning]) => modelEntry(forms, meaning));
const dictionary = modelDictionary(entries);

/** Each shows only its first gloss. */
const cards = entries.map(({ id, headword, reading, senses }) => {
  return { kind: 'word', key: String(id), headword, reading, meaning: senses[0].glosses[0] };
});
const [angers, things] = [cards.slice(0, 5), cards.slice(-3)];
const own = (headword, meaning) => ({ kind: 'own', key: headword, headword, reading: '', meaning });

test.each([
  ['a word', cards[0], [...angers, ...things]],
  ['a card of the learner’s own', own('腹の虫', 'anger'), [...angers, ...things]],
  ['a word among such cards', cards[0], [own('キレる', 'rage'), ...things]],
  ['a word that no entry joins to its like', cards[5], [cards[7], ...things]],
])('%s is offered no near-synonym', async (_, asked, peers) => {
  for (let seed = 0; seed < 10; seed += 1) {
    const { foils } = await peerFoilChooser(dictionary, peers, seededRandom(seed))(asked);
    expect(foils.map(({ meaning }) => meaning).sort()).toEqual(['egg', 'mountain', 'umbrella']);
  }
});

test('a peer whose meaning the dictionary lacks is never offered, and words of the course fill up', async () => {
  const starter = openNodeDatabase('build/test/content.db', { readOnly: true });
  const peers = [own('推し', 'singer'), own('わんこ', 'dog'), own('沼', 'sở thích')];
  const choose = peerFoilChooser(starter, peers, seededRandom(1));
  const word = { kind: 'word' };
  expect(await choose(peers[0])).toMatchObject({
    foils: [peers[1], word, word],
    areFromCourse: true,
  });
  expect((await choose(peers[2])).foils).toMatchObject([word, word, word]);
});
