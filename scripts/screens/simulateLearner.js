import { addDays } from '../../src/core/days.js';
import { AGAIN, GOOD } from '../../src/core/review/schedule.js';
import { DEFAULT_SETTINGS } from '../../src/core/settings.js';
import { extendStreak } from '../../src/core/review/streak.js';
import { getSubjects } from '../../src/data/content/subjects.js';
import { migrate } from '../../src/data/learner/migrations.js';
import { saveFinishedLesson, saveLessonPosition } from '../../src/data/learner/progress.js';
import { countQueue, getNextCard } from '../../src/data/learner/queue.js';
import { saveReview } from '../../src/data/learner/reviews.js';
import { getLessons } from '../../src/data/content/lessons.js';

/** @import { Database } from '../../src/data/database.js' */

const DAYS = 26;
const DAYS_OFF = [6, 13];
const DAYS_A_LESSON = 6;

/**
 * Studies for the weeks before `now`, through the app's own data layer, and leaves a lesson open.
 * @param {{ content: Database, learner: Database }} databases
 * @param {{ now: number, random: () => number }} world
 * @returns {Promise<import('../../src/core/settings.js').Settings>}
 */
export async function simulateLearner({ content, learner }, { now, random }) {
  await migrate(learner);
  const lessons = (await getLessons(content, 'N5')).filter(({ type }) => type === 'vocab');
  let settings = DEFAULT_SETTINGS;
  let finished = 0;
  for (let day = 0; day < DAYS; day += 1) {
    if (DAYS_OFF.includes(day)) continue;
    const time = addDays(now, day - DAYS);
    if (day % DAYS_A_LESSON === 1 || day === 0) {
      const { id, items } = lessons[finished++];
      const visit = { lessonId: id, target: settings.targetLevel, now: time };
      await saveFinishedLesson(learner, visit, await getSubjects(content, items));
    }
    const nextCard = async () =>
      getNextCard(learner, await countQueue(learner, time, settings.newPerDay));
    for (let card = await nextCard(); card; card = await nextCard()) {
      await saveReview(learner, card, random() < 0.15 ? AGAIN : GOOD, time);
    }
    settings = { ...settings, ...extendStreak(settings, time) };
  }
  await saveLessonPosition(learner, { lessonId: lessons[finished].id, target: 'N5', now }, 4);
  return settings;
}
