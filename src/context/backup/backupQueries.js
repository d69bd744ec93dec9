import { countHoldings } from '../../data/learner/backupTables.js';
import { readPlaces } from '../launch/learnerPlaces.js';
import { defineQuery } from '../store/defineQuery.js';

/** What is in use, and what the last restore replaced. */
export const useStoredData = defineQuery(
  'storedData',
  async ({ learner }) => {
    const holdings = await countHoldings(learner);
    const { current, replaced } = await readPlaces();
    return { holdings, replaced, sharesSettings: replaced?.settingsKey === current.settingsKey };
  },
  ['cards', 'reviews', 'lessons', 'tests'],
);
