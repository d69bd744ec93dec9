import { countHoldings } from '../../data/learner/backupTables.js';
import { readPlacesAtHand } from '../launch/learnerDatabase.js';
import { defineQuery } from '../store/defineQuery.js';

/** What is in use, and what the last restore replaced. */
export const useStoredData = defineQuery(
  'storedData',
  async ({ learner }) => {
    const holdings = await countHoldings(learner);
    const { current, replaced } = await readPlacesAtHand();
    return { holdings, replaced, sharesSettings: replaced?.settingsKey === current.settingsKey };
  },
  ['cards', 'reviews', 'lessons', 'tests'],
);
