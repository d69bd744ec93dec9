/** @import { Tokenize } from './furigana/tokenizer.js' */
/** @import { CourseLesson } from './readCourse.js' */
/** @import { BuildEntry } from './mergeEntries.js' */
/** @import { ListedWord } from './sources/readJlptLists.js' */
/** @import { WordCounts } from './sources/readWordCounts.js' */
import { loadTokenizer } from './furigana/tokenizer.js';
import { mergeEntries } from './mergeEntries.js';
import { COURSE_DIR, readCourse } from './readCourse.js';
import { SOURCES } from './sources/catalogue.js';
import { readSources } from './sources/readSources.js';
import { findUses } from './findUses.js';

/**
 * @typedef {object} LoadedContent
 * @property {'full' | 'starter'} kind
 * @property {CourseLesson[]} course
 * @property {BuildEntry[]} entries
 * @property {WordCounts} wordCounts
 * @property {Map<number, ListedWord>} listed
 * @property {Map<string, string>} tagDescriptions
 * @property {string | null} dictionaryDate
 * @property {ReturnType<typeof findUses>} uses
 * @property {Tokenize} tokenize
 */

const NOTHING_PUBLISHED = {
  jmdict: { entries: [], tagDescriptions: new Map(), date: null },
  listed: new Map(),
  wordCounts: new Map(),
};

/**
 * Reads the course and the sources, and joins them into entries.
 * @param {string | null} sourcesDir Null for the starter dictionary.
 * @returns {Promise<LoadedContent>}
 */
export async function loadEntries(sourcesDir, { courseDir = COURSE_DIR, sources = SOURCES } = {}) {
  const course = readCourse(courseDir);
  const { jmdict, listed, wordCounts } = sourcesDir
    ? await readSources(sourcesDir, sources)
    : NOTHING_PUBLISHED;
  const tokenize = sourcesDir ? await loadTokenizer() : () => [];

  const courseWords = course.flatMap((lesson) => lesson.words);
  const entries = mergeEntries(courseWords, listed, jmdict.entries);
  const uses = findUses(entries, tokenize);
  for (const entry of entries) entry.tatoebaCount = uses.get(entry.id)?.length ?? 0;

  return {
    kind: sourcesDir ? 'full' : 'starter',
    course,
    entries,
    wordCounts,
    listed,
    tagDescriptions: jmdict.tagDescriptions,
    dictionaryDate: jmdict.date,
    uses,
    tokenize,
  };
}
