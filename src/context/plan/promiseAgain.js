import { dayOf } from '../../core/days.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { getPlan, savePlan } from '../../data/learner/plans.js';
import { saveChange } from '../store/saveChange.js';
import { offerOf, readPlanning } from './planReads.js';

/** A new limit or starting place changes how long a day takes, and Today keeps to the stored minutes. */
export const promiseAgain = () =>
  saveChange(['plan'], async (_dispatch, getState, { databases }) => {
    const { settings, review } = getState();
    const { targetLevel, readsKana, newPerDay } = settings.values;
    const today = dayOf(Date.now());
    const plan = await getPlan(databases.learner, targetLevel, today);
    if (!plan) return;
    const ways = review.counts?.ways ?? [FIRST_WAY];
    const planning = await readPlanning(databases, { targetLevel, readsKana, today, ways });
    const { minutes } = offerOf(planning, plan, { today, newPerDay });
    await savePlan(databases.learner, targetLevel, { ...plan, minutes });
  });
