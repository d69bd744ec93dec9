/** @import { CourseWord } from '../readCourse.js' */
/** @import { ListedWord } from '../sources/readJlptLists.js' */
/** @import { JmdictEntry } from '../sources/readJmdict.js' */
import { isUsualForm, reads } from '../headword.js';

/** @param {CourseWord} word @param {JmdictEntry | undefined} entry */
function findFault({ id, writing, reading, pos }, entry) {
  if (!entry) return `JMdict has no entry ${id}`;
  const kana = entry.readings.find(({ text }) => text === reading);
  const form = writing === reading ? kana : entry.spellings.find(({ text }) => text === writing);
  if (!form) return `entry ${id} is not written ${writing}`;
  if (!isUsualForm(form)) return `${writing} is an unusual form (${form.tags})`;
  if (!kana || (form !== kana && !reads(kana, writing))) return `${writing} is not read ${reading}`;
  const unknown = pos.filter((code) => !entry.senses.some((sense) => sense.pos.includes(code)));
  return unknown.length ? `no sense of ${writing} has the class ${unknown}` : null;
}

/**
 * Where the course disagrees with JMdict, and the N5 words that it lacks.
 * @param {CourseWord[]} words
 * @param {JmdictEntry[]} jmdictEntries
 * @param {Map<number, ListedWord>} listed
 * @returns {string[]}
 */
export function checkCourse(words, jmdictEntries, listed) {
  const entries = new Map(jmdictEntries.map((entry) => [entry.id, entry]));
  const taught = new Set(words.map(({ id }) => id));
  return [
    ...words.flatMap((word) => {
      const fault = findFault(word, entries.get(word.id));
      return fault ? [`${word.place}: ${fault}`] : [];
    }),
    ...[...listed.values()]
      .filter(({ id, level }) => level === 'N5' && !taught.has(id))
      .map(({ id, rows }) => `the course lacks the N5 word ${rows[0].writing} (${id})`),
  ];
}
