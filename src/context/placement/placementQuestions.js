import { gapQuestion } from '../../core/grammar/gapQuestions.js';
import { laddersOf, middleOf } from '../../core/placement/ladder.js';
import { nextProbe } from '../../core/placement/placementTest.js';
import { firstFoils } from '../../core/tests/foils.js';
import { itemQuestion } from '../../core/tests/itemQuestions.js';
import { anyOf, shuffled } from '../../core/tests/question.js';
import { toKatakana } from '../../core/text/kana.js';
import { getFaces } from '../../data/content/faces.js';
import { getCourse } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getPools } from '../../data/content/testMaterial.js';
import { wordQuestions } from '../tests/courseQuestions.js';

/**
 * @import { PlacementAnswer } from '../../core/placement/ability.js'
 * @import { Ladders, PlacedKind, Rung } from '../../core/placement/ladder.js'
 * @import { Chosen, Question, Random } from '../../core/tests/question.js'
 * @import { Database } from '../../data/database.js'
 *
 * @typedef {Omit<PlacementAnswer, 'outcome'> & { question: Question }} PlacementQuestion
 */

const KANJI_COMPARED = 4;

/** @type {Record<PlacedKind, (content: Database, rung: Rung, random: Random, rungs: Rung[]) => Promise<Question | null>>} */
const ASK = {
  async word(content, { track, items }, random) {
    const askable = new Set((await getPools(content, track)).word);
    for (const { key } of shuffled(items, random).filter((item) => askable.has(item.key))) {
      const [question] = await wordQuestions(content, [{ type: 'meaning', key }], random);
      const { word, reading } = question?.solution ?? {};
      // テーブル can be guessed from English. The reading is shown, since kanji are asked apart.
      const isLoanword = !reading && word === toKatakana(word ?? '');
      if (word && !isLoanword) return { ...question, prompt: { word, reading } };
    }
    return null;
  },
  async kanji(content, rung, random, rungs) {
    // A lesson's kanji share a theme, and 酸 "acid" beside "vinegar" would trip up one who knows it.
    const others = rungs.filter((other) => other !== rung && other.track === rung.track);
    const [asked, ...peers] = await getFaces(
      content,
      [rung, ...shuffled(others, random, KANJI_COMPARED)].map(({ items }) => anyOf(items, random)),
    );
    const foils = firstFoils(asked, peers);
    return foils && itemQuestion('meaning', asked, foils, random);
  },
  async grammar(content, { items }, random) {
    const [subject] = await getSubjects(content, [anyOf(items, random)]);
    if (subject?.kind !== 'grammar') return null;
    return gapQuestion(subject.point, anyOf(subject.point.sentences, random), random);
  },
};

/** @param {Database} content */
export const readLadders = async (content) => laddersOf(await getCourse(content));

/**
 * @param {Database} content @param {Ladders} ladders @param {PlacementAnswer[]} answers @param {Random} random
 * @returns {Promise<PlacementQuestion | null>} Null once the test is over.
 */
export async function readPlacementQuestion(content, ladders, answers, random) {
  const probe = nextProbe(ladders, answers, random);
  if (!probe) return null;
  for (const rung of probe.rungs) {
    const question = await ASK[probe.kind](content, rung, random, ladders[probe.kind]);
    if (question) return { kind: probe.kind, lessonId: rung.id, place: middleOf(rung), question };
  }
  return null;
}

/** @param {PlacementQuestion} asked @param {Chosen} chosen @returns {PlacementAnswer} */
export const answerTo = ({ question, ...asked }, chosen) => ({
  ...asked,
  outcome: chosen === null ? 'passed' : chosen === question.answer ? 'right' : 'wrong',
});
