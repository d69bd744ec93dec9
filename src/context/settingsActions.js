import { recount } from './reviewActions.js';
import { saving } from './saving.js';
import { settingsRead } from './settingsSlice.js';
import { changeStoredSettings } from './storedSettings.js';

/** @param {Partial<import('../core/settings.js').Preferences>} preferences */
export const changeSettings = (preferences) =>
  saving(async (dispatch, getState) => {
    const { after } = await changeStoredSettings(() => preferences);
    dispatch(settingsRead({ values: after, source: 'stored' }));
    if (after.newPerDay !== getState().review.counts?.newPerDay) {
      await dispatch(recount({ keepShownCard: true }));
    }
  });
