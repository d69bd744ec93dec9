import { isEverydayWord } from '../../core/dictionary/entry.js';
import { isRecalled, isSynonym } from '../../core/review/recall.js';
import { fold } from '../../core/search/fold.js';
import { getEntries } from '../../data/content/entries.js';
import { searchDictionary } from '../../data/content/search.js';

/** @import { Database } from '../../data/database.js' */

/**
 * A synonym is another word that fits the prompt, and earns a second try.
 * @param {Database} content
 * @param {string} typed @param {import('../../core/review/cardContent.js').Shown} shown
 * @returns {Promise<'right' | 'synonym' | 'wrong'>}
 */
export async function judgeRecall(content, typed, shown) {
  if (isRecalled(typed, shown)) return 'right';
  const found = (await searchDictionary(content, typed)).filter(
    ({ id, whole }) => whole && String(id) !== shown.subject?.key,
  );
  const entries = await getEntries(
    content,
    found.map(({ id }) => id),
  );
  /** @param {number} entryId */
  const isConjugated = (entryId) => found.some(({ id, form }) => id === entryId && form !== null);
  const fits = entries.some((entry) => isSynonym(typed, shown, entry, isConjugated(entry.id)));
  return fits ? 'synonym' : 'wrong';
}

/** Whether another everyday word sounds the same. @param {Database} content @param {import('../../core/dictionary/entry.js').Entry} word */
export const hasHomophone = async (content, { id, reading }) =>
  (await searchDictionary(content, reading)).some(
    (other) => other.id !== id && fold(other.reading) === fold(reading) && isEverydayWord(other),
  );
