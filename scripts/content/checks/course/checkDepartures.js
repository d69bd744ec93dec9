/** @import { Course } from '../../course/readCourse.js' */
/** @import { ListedWord } from '../../sources/readJlptLists.js' */
import { join } from 'node:path';
import { readTable } from '../../course/readTable.js';

const NO_LEVEL = 'none';

/**
 * Holds departures.tsv against the facts: it has a row for exactly those words whose level in the
 * course is not the lists'.
 * @param {string} contentDir
 * @param {Course} course
 * @param {Map<number, ListedWord>} listed
 * @returns {string[]}
 */
export function checkDepartures(contentDir, { words }, listed) {
  const { rows } = readTable(join(contentDir, 'departures.tsv'), ['id', 'word', 'level', 'reason']);
  const recorded = new Map(rows.map((row) => [Number(row.id), row]));
  const taught = new Map(words.map(({ id, level }) => [id, level]));
  return [...new Set([...listed.keys(), ...taught.keys(), ...recorded.keys()])].flatMap((id) => {
    const level = taught.get(id) ?? NO_LEVEL;
    const row = recorded.get(id);
    if (level === (listed.get(id)?.level ?? NO_LEVEL)) {
      return row ? `${row.place}: ${row.word} does not depart from the lists` : [];
    }
    return row?.level === level ? [] : `departures.tsv needs a row for ${id} at level ${level}`;
  });
}
