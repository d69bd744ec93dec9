import { countHoldings } from '../../data/learner/backupTables.js';
import { readPlaces } from '../launch/learnerPlaces.js';
import { defineQuery } from '../store/defineQuery.js';

/** What is in use, and what the last restore replaced. */
export const useStoredData = defineQuery(
  'storedData',
  async ({ learner }) => ({
    holdings: await countHoldings(learner),
    replaced: (await readPlaces()).replaced,
  }),
  ['cards', 'reviews', 'lessons', 'tests'],
);
