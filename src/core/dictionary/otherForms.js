/** Spellings and readings that JMdict keeps only so that a search finds them. */
const SEARCH_ONLY_TAGS = ['sK', 'sk'];

/** @param {{ tags: string[] }} form */
const isShown = ({ tags }) => !tags.some((tag) => SEARCH_ONLY_TAGS.includes(tag));

/**
 * The ways to write and read a word besides its headword and reading.
 * @param {Pick<import('./entry.js').Entry, 'headword' | 'reading' | 'spellings' | 'readings'>} entry
 * @returns {{ text: string, readings: string[], tags: string[] }[]}
 */
export function otherForms({ headword, reading, spellings, readings }) {
  const shownReadings = readings.filter(isShown);
  const otherSpellings = spellings
    .filter((spelling) => isShown(spelling) && spelling.text !== headword)
    .map(({ text, tags }) => ({
      text,
      tags,
      readings: shownReadings
        .filter(({ onlyFor }) => onlyFor?.includes(text) ?? true)
        .map((form) => form.text),
    }));
  // A reading that belongs to another spelling alone stands beside that spelling.
  const otherReadings = shownReadings
    .filter(
      ({ text, onlyFor }) => text !== reading && (!onlyFor?.length || onlyFor.includes(headword)),
    )
    .map(({ text, tags }) => ({ text, tags, readings: [] }));
  return [...otherSpellings, ...otherReadings];
}
