/** @import { Entry } from '../../src/core/dictionary/entry.js' */
/** @import { Course } from './course/readCourse.js' */
/** @import { ListedWord } from './sources/readJlptLists.js' */
/** @import { JmdictEntry } from './sources/readJmdict.js' */
import { chooseHeadword } from './headword.js';

/**
 * An entry while the build works on it.
 * @typedef {Omit<Entry, 'freqRank' | 'spellings' | 'readings'>
 *   & Pick<JmdictEntry, 'spellings' | 'readings' | 'sentences'>
 *   & { tatoebaCount: number }} BuildEntry
 */

const COMMON_PRIORITIES = ['ichi1', 'news1', 'spec1', 'spec2', 'gai1'];

/** @param {{ priorities: string[] }} form */
export const isCommonForm = ({ priorities }) =>
  priorities.some((code) => COMMON_PRIORITIES.includes(code));

/**
 * Puts a word's own forms first where the entry lacks them, so that search finds its headword.
 * @param {JmdictEntry} entry
 * @param {{ writing: string, reading: string }} word
 * @returns {JmdictEntry}
 */
function withForms(entry, { writing, reading }) {
  const spellings = [...entry.spellings];
  const readings = [...entry.readings];
  if (writing !== reading && !spellings.some(({ text }) => text === writing)) {
    spellings.unshift({ text: writing, tags: [], priorities: [] });
  }
  if (!readings.some(({ text }) => text === reading)) {
    readings.unshift({ text: reading, tags: [], onlyFor: null, priorities: [] });
  }
  return { ...entry, spellings, readings };
}

/**
 * The entry of a word that JMdict does not supply, from its row in the course.
 * @param {Course['words'][number]} row
 */
function entryFromRow(row) {
  const { id, meaning, pos } = row;
  const sense = { glosses: meaning.split('; '), pos, tags: [], note: null, onlyFor: [] };
  return withForms({ id, spellings: [], readings: [], senses: [sense], sentences: [] }, row);
}

/**
 * Joins the course, the JLPT lists and JMdict by entry number. The course alone gives levels, and
 * its words keep an entry even when JMdict drops them, so no lesson loses a word.
 * @param {Course['words']} courseWords
 * @param {Map<number, ListedWord>} listed
 * @param {JmdictEntry[]} jmdictEntries
 * @returns {BuildEntry[]} The course's words first, in their order.
 */
export function mergeEntries(courseWords, listed, jmdictEntries) {
  const inCourse = new Map(courseWords.map((word) => [word.id, word]));
  const inJmdict = new Map(jmdictEntries.map((entry) => [entry.id, entry]));
  const ids = new Set([...inCourse.keys(), ...inJmdict.keys()]);

  return [...ids].map((id) => {
    const taught = inCourse.get(id);
    const { rows = [] } = listed.get(id) ?? {};
    const published = inJmdict.get(id);
    const source = published ?? entryFromRow(/** @type {Course['words'][number]} */ (taught));
    const entry = taught ? withForms(source, taught) : source;
    return {
      ...entry,
      ...(taught ? { headword: taught.writing, reading: taught.reading } : chooseHeadword(entry)),
      courseMeaning: taught?.meaning ?? null,
      listMeaning: [...new Set(rows.map(({ meaning }) => meaning))].join(', ') || null,
      level: taught?.level ?? null,
      // Without JMdict's marks to go by, a word of a beginner's course is a common one.
      common: published
        ? entry.spellings.some(isCommonForm) || entry.readings.some(isCommonForm)
        : taught?.level === 'N5' || taught?.level === 'N4',
      tatoebaCount: 0,
    };
  });
}
