import { lookalikeFinder } from '../homographs.js';
import { writeTable } from './writeTable.js';

/**
 * Only entries whose headword can be mistaken, by a voice or by a learner, get a row.
 * @type {import('./writeTable.js').Writer}
 */
export function writeHomographs(db, { entries, freqRanks, speech }) {
  const lookalikesOf = lookalikeFinder(entries, freqRanks);
  writeTable(
    db,
    'homograph',
    '(entry_id INTEGER PRIMARY KEY, spoken TEXT, lookalikes TEXT)',
    entries.flatMap((entry) => {
      const spoken = speech.word(entry);
      const lookalikes = lookalikesOf(entry);
      return spoken || lookalikes.length ? [[entry.id, spoken, JSON.stringify(lookalikes)]] : [];
    }),
  );
}
