import {
  answerTo,
  readLadders,
  readPlacementQuestion,
} from '../src/context/placement/placementQuestions.js';
import { startsOf } from '../src/core/placement/placementTest.js';

/** Sits the placement test as someone who knows the course up to a place, and nothing after it. */
export async function sitPlacement(content, knownUpTo, random) {
  const ladders = await readLadders(content);
  const answers = [];
  const questions = [];
  const ask = () => readPlacementQuestion(content, ladders, answers, random);
  for (let asked = await ask(); asked; asked = await ask()) {
    questions.push(asked.question);
    answers.push(answerTo(asked, asked.place < knownUpTo ? asked.question.answer : null));
  }
  return { ladders, questions, starts: startsOf(ladders, answers) };
}
