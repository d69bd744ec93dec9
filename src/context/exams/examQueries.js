/** @import { Track } from '../../core/lessons/tracks.js' */
import { getPaper } from '../../data/content/exams.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getExam, listExams } from '../../data/learner/exams.js';
import { defineQuery } from '../store/defineQuery.js';
import { readPractice } from './readPractice.js';

export const useExams = defineQuery(
  'exams',
  ({ learner }, /** @type {Track} */ track) => listExams(learner, track),
  ['exams'],
);

export const usePaper = defineQuery(
  'examPaper',
  ({ content }, /** @type {{ track: Track, paper: number }} */ key) => getPaper(content, key),
);

/** A paper's sitting that is under way, if any, and its finished ones. */
export const useSittings = defineQuery(
  'examSittings',
  async ({ learner }, /** @type {{ track: Track, paper: number }} */ { track, paper }) => {
    const exams = (await listExams(learner, track)).filter((exam) => exam.paper === paper);
    const open = exams.find(({ finishedAt }) => finishedAt === null);
    return {
      open: open ? await getExam(learner, open.id) : null,
      finished: exams.filter(({ finishedAt }) => finishedAt !== null),
    };
  },
  ['exams'],
);

/** A finished exam, with its scores and its paper. */
export const useExamResult = defineQuery(
  'examResult',
  async ({ content, learner }, /** @type {number} */ id) => {
    const exam = await getExam(learner, id);
    if (!exam?.finishedAt) return null;
    const scores =
      (await listExams(learner, exam.track)).find((one) => one.id === id)?.scores ?? [];
    return { exam, scores, sets: await getPaper(content, exam) };
  },
  ['exams'],
);

export const useLinked = defineQuery(
  'examLinks',
  ({ content }, /** @type {import('../../core/item.js').Item[]} */ items) =>
    getSubjects(content, items),
);

/** `round` counts the rounds, so that each is drawn afresh. */
export const useExamPractice = defineQuery(
  'examPractice',
  (databases, /** @type {Parameters<typeof readPractice>[1] & { round: number }} */ wanted) =>
    readPractice(databases, wanted),
);
