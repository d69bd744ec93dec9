import { countStep } from '../../data/learner/daySteps.js';
import { removePlan, savePlan } from '../../data/learner/plans.js';
import { changeSettings } from '../settings/settingsActions.js';
import { saveChange } from '../store/saveChange.js';

/** @param {import('../../core/plan/examPlan.js').Plan} plan @param {number} newPerDay As the learner chose it. */
export const keepPlan = (plan, newPerDay) =>
  saveChange(['plan'], async (dispatch, getState, { databases }) => {
    await dispatch(changeSettings({ newPerDay }));
    await savePlan(databases.learner, getState().settings.values.targetLevel, plan);
  });

export const dropPlan = () =>
  saveChange(['plan'], (_dispatch, getState, { databases }) =>
    removePlan(databases.learner, getState().settings.values.targetLevel),
  );

/** @param {import('../../data/learner/daySteps.js').StepName} step */
export const noteStep = (step) =>
  saveChange(['plan'], (_dispatch, _getState, { databases }) =>
    databases.learner.batch([countStep(step, Date.now())]),
  );
