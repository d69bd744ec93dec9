import { modelEntry } from '../../../testing/content/modelDictionary.js';
import { toPassage } from '../../../src/core/split/passage.js';
import { splitWords } from '../../../src/core/split/splitWords.js';
import { packWeights, unpackWeights } from '../../../src/core/split/weights.js';
import { DatabaseSync } from '../../sqlite/nodeDatabase.js';
import { writeDictionary } from '../dictionary/writeDictionary.js';
import { chooseNames } from './chooseNames.js';
import { costLearner } from './learnCosts.js';
import { pieceFinder } from './splitterOf.js';

test('it learns which word a verb in kana is from its object', () => {
  const come = modelEntry('来る くる', 'to come', { pos: 'vk', tatoebaCount: 9 });
  const wear = modelEntry('着る きる', 'to wear', { pos: 'v1' });
  const others = ['服 ふく', '春 はる'].map((forms) => modelEntry(forms, 'a thing'));
  const particles = ['を', 'が'].map((form) => modelEntry(form, 'a mark', { pos: 'prt' }));
  const db = new DatabaseSync(':memory:');
  writeDictionary(db, [come, wear, ...others, ...particles], new Map());
  const piecesOf = pieceFinder(db);
  const learner = costLearner(new Map(), piecesOf);
  function verbIn(text) {
    const passage = toPassage([{ text }]);
    const weights = unpackWeights(packWeights(learner.result()));
    return splitWords(passage, piecesOf(passage), weights).at(-1).candidates[0].id;
  }
  const contestOf = (text, verb) =>
    learner.read({
      passage: toPassage([{ text }]),
      faultOf: ({ start, word }) => Number(start >= 2 && word?.entry.id !== verb.id),
    }).contest;

  expect(verbIn('服をきました')).toBe(come.id);
  const contests = [contestOf('服をきます', wear), contestOf('春がきます', come)];
  for (let round = 0; round < 10; round++) {
    contests.forEach((contest) => learner.weigh(contest));
    learner.endRound(round >= 5);
  }
  expect([verbIn('服をきました'), verbIn('春がきました')]).toEqual([wear.id, come.id]);
});

test('a name has a reading only where one is clearly likelier', () => {
  const row = (spelling, reading, cost) => ({
    spelling,
    reading,
    cost,
    classes: '名詞,固有名詞,人名,姓',
  });
  const rows = [
    row('森川', 'モリカワ', 5000),
    row('森川', 'モリガワ', 9000),
    row('河野', 'コウノ', 7000),
    row('河野', 'カワノ', 7000),
  ];
  const counts = new Map([['森川', { count: 5000, pos: '名詞-固有名詞' }]]);
  expect(chooseNames(rows, counts, []).map(({ text, reading }) => [text, reading])).toEqual([
    ['森川', 'もりかわ'],
    ['もりかわ', null],
    ['河野', null],
  ]);
});
