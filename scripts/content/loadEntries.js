import { join } from 'node:path';
import { countUses } from './countUses.js';
import { loadTokenizer } from './furigana/tokenizer.js';
import { mergeEntries } from './mergeEntries.js';
import { COURSE_DIR, readCourse } from './readCourse.js';
import { readJlptLists } from './sources/readJlptLists.js';
import { readJmdict } from './sources/readJmdict.js';
import { readWordCounts } from './sources/readWordCounts.js';

/** @param {string | null} sourcesDir Null for the starter dictionary. */
export async function loadEntries(sourcesDir) {
  const course = readCourse(COURSE_DIR);
  const words = course.flatMap((lesson) => lesson.words);
  if (!sourcesDir)
    return { course, entries: mergeEntries(words, new Map(), []), wordCounts: new Map() };
  const jmdict = await readJmdict(join(sourcesDir, 'JMdict_e_examp.gz'));
  const listed = readJlptLists(sourcesDir);
  const wordCounts = await readWordCounts(join(sourcesDir, 'tubelex-ja-base-pos.tsv.xz'));
  const entries = mergeEntries(words, listed, jmdict.entries);
  const tokenize = await loadTokenizer();
  const texts = new Set(entries.flatMap((entry) => entry.sentences.map(({ text }) => text)));
  countUses(entries, texts.values().map(tokenize));
  return { course, entries, wordCounts, listed };
}
