import { BLUEPRINTS } from '../exams/blueprints.js';
import { QUESTION_TYPES } from '../exams/questionTypes.js';

/**
 * Each scored section's types, from the latest paper in which it was sat.
 * @param {import('../lessons/tracks.js').Track} track
 * @param {{ paper: number, finishedAt: number | null, scores: import('../exams/result.js').TypeScore[] }[]} exams The latest first.
 */
export const latestBySection = (track, exams) =>
  BLUEPRINTS[track].scores.flatMap(({ name, skills }) => {
    const sittings = exams.map(({ paper, finishedAt, scores }) => ({
      ...{ name, paper, finishedAt },
      scores: scores.filter(({ type }) => skills.includes(QUESTION_TYPES[type].skill)),
    }));
    return sittings.find(({ scores }) => scores.length > 0) ?? [];
  });
