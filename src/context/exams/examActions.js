import { BLUEPRINTS } from '../../core/exams/blueprints.js';
import { setItem } from '../../core/exams/practice.js';
import { testedItem } from '../../core/exams/result.js';
import { openSections, questionsOf, questionsSat } from '../../core/exams/sitting.js';
import { getSubjects } from '../../data/content/subjects.js';
import { tallyAnswer } from '../../data/learner/answerTally.js';
import {
  beginExam,
  closeExam,
  closeSection,
  countPlay,
  deleteExam,
  getExam,
  keepPlace,
  markChoice,
  toggleFlag,
} from '../../data/learner/exams.js';
import { addToDeck } from '../deck/deckActions.js';
import { saveChange } from '../store/saveChange.js';

/**
 * @import { PlacedQuestion, QuestionSet } from '../../core/exams/paper.js'
 * @import { SectionKey } from '../../data/learner/exams.js'
 * @import { Statement } from '../../data/database.js'
 */

/** @param {import('../store/api.js').Topic[]} topics @param {Statement[]} statements */
const write = (topics, statements) =>
  saveChange(topics, (_dispatch, _getState, { databases }) => databases.learner.batch(statements));

/** @param {Parameters<typeof beginExam>[1]} key */
export const startExam = (key) =>
  saveChange(['exams'], (_dispatch, _getState, { databases }) =>
    beginExam(databases.learner, key, Date.now()),
  );

/** @param {number} id */
export const discardExam = (id) =>
  saveChange(['exams'], (_dispatch, _getState, { databases }) => deleteExam(databases.learner, id));

/** @param {SectionKey} key @param {PlacedQuestion} placed @param {number} place */
export const chooseOption = (key, placed, place) =>
  write(['exams'], markChoice(key, placed, place));

/** @param {SectionKey} key @param {PlacedQuestion} placed */
export const flagQuestion = (key, placed) => write(['exams'], toggleFlag(key, placed));

/** @param {SectionKey} key @param {PlacedQuestion} placed */
export const notePlay = (key, placed) => write(['exams'], countPlay(key, placed));

/** @param {SectionKey} key @param {{ position: number, usedMs: number }} place */
export const savePlace = (key, place) => write(['exams'], keepPlace(key, place, Date.now()));

/** @param {PlacedQuestion} placed @param {boolean} isRight */
function tallyTested(placed, isRight) {
  const item = testedItem(placed);
  return item ? tallyAnswer(item, isRight, Date.now()) : [];
}

/**
 * Ends a section, and with the last one the exam. Only then do its answers count towards Daily revision.
 * @param {SectionKey} key @param {QuestionSet[]} sets
 * @param {{ usedMs: number, isTimeUp?: boolean, isLeftOut?: boolean }} ending
 */
export const endSection = (key, sets, { usedMs, isTimeUp, isLeftOut }) =>
  saveChange(['exams', 'answers'], async (_dispatch, _getState, { databases: { learner } }) => {
    const exam = await getExam(learner, key.examId);
    const [section, ...later] = exam ? openSections(exam) : [];
    if (!exam || section?.id !== key.section) return { isOver: false };
    const now = Date.now();
    const statements = closeSection(key, isLeftOut ? [] : questionsOf(sets, section), usedMs, now);
    const isOver = later.length === 0 || Boolean(isTimeUp && BLUEPRINTS[exam.track].hasOneClock);
    if (isOver) {
      const unreached = later.flatMap((one) =>
        closeSection({ ...key, section: one.id }, questionsOf(sets, one), 0, now),
      );
      const tallies = questionsSat(sets, exam).flatMap((placed) => {
        const mark = exam.marks[placed.question.id];
        return mark?.chosen ? tallyTested(placed, mark.isRight) : [];
      });
      statements.push(...unreached, closeExam(exam.id, now), ...tallies);
    }
    await learner.batch(statements);
    return { isOver };
  });

/** @param {PlacedQuestion & { set: import('../../core/exams/practice.js').PracticeSet }} placed @param {boolean} isRight */
export function recordPractice(placed, isRight) {
  const { key, questions } = placed.set;
  const isFirst = key && placed.question === questions[0];
  const asked = isFirst ? tallyAnswer(setItem(key), isRight, Date.now()) : [];
  return write(['answers'], [...asked, ...tallyTested(placed, isRight)]);
}

/** @param {import('../../core/item.js').Item[]} items */
export const addLinked = (items) =>
  saveChange([], async (dispatch, _getState, { databases }) =>
    dispatch(addToDeck(await getSubjects(databases.content, items))),
  );
