/** @import { BuildEntry } from '../mergeEntries.js' */
import _ from 'lodash';
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { stemsOf } from '../../../src/core/text/englishWords.js';
import { bareGloss } from '../../../src/core/tests/foils.js';
import { toHiragana } from '../../../src/core/text/kana.js';

/** Dates and counts share most of their words, and yet make the best wrong options for each other. */
const NUMBER =
  /^(?:one|two|three|four|five|six|seven|eight|nine|ten|first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|twentieth)(?= of the month| \(things)/;

/** @param {Iterable<string>} some @param {Set<string>} others */
function meet(some, others) {
  for (const one of some) if (others.has(one)) return true;
  return false;
}

/**
 * Makes a test of whether two words of the course could both answer one question. The dictionary
 * serves as a thesaurus too: glosses that stand in one sense anywhere count as near in meaning.
 * @param {BuildEntry[]} entries
 * @returns {(a: number, b: number) => boolean} By entry number.
 */
export function synonymJudge(entries) {
  const taught = new Map(_.filter(entries, 'level').map((entry) => [entry.id, entry]));
  const byHeadword = Map.groupBy(entries, ({ headword }) => headword);
  const byReading = Map.groupBy(entries.filter(isEverydayWord), ({ reading }) =>
    toHiragana(reading),
  );
  /** @param {BuildEntry} entry */
  const courseGlosses = (entry) => `${entry.courseMeaning}`.split('; ').map(bareGloss);

  /** @type {Map<string, Set<string>>} */
  const related = new Map([...taught.values()].flatMap(courseGlosses).map((g) => [g, new Set()]));
  const senses = entries.flatMap((entry) =>
    entry.senses.map(({ glosses }) => glosses.map(bareGloss)),
  );
  for (const glosses of [...senses, ...[...taught.values()].map(courseGlosses)]) {
    for (const gloss of glosses) glosses.forEach((other) => related.get(gloss)?.add(other));
  }

  const profileOf = _.memoize((/** @type {number} */ id) => {
    const entry = /** @type {BuildEntry} */ (taught.get(id));
    // Seen without furigana or in kana, or only heard, a word may be taken for any of these.
    const alike = [byHeadword.get(entry.headword), byReading.get(toHiragana(entry.reading))];
    const glosses = alike
      .flatMap((same) => same ?? [])
      .flatMap((word) => [..._.flatMap(word.senses, 'glosses'), word.courseMeaning ?? ''])
      .flatMap((gloss) => gloss.split('; ').map(bareGloss));
    const firstSense = entry.senses[0].glosses.map(bareGloss);
    return {
      forms: new Set([...entry.spellings, ...entry.readings].map(({ text }) => toHiragana(text))),
      glosses: new Set(_.compact(glosses)),
      leading: [...courseGlosses(entry), ...firstSense],
      related: new Set(courseGlosses(entry).flatMap((gloss) => [...(related.get(gloss) ?? [])])),
      number: entry.courseMeaning?.match(NUMBER)?.[0],
      stems: stemsOf(`${entry.courseMeaning}`),
      leadingStems: new Set([`${entry.courseMeaning}`, ...firstSense].flatMap(stemsOf)),
    };
  });

  /** @param {ReturnType<typeof profileOf>} a @param {ReturnType<typeof profileOf>} b */
  const reaches = (a, b) => meet(a.stems, b.leadingStems) || meet(a.leading, b.related);
  return (...ids) => {
    const [a, b] = ids.map((id) => profileOf(id));
    if (meet(a.forms, b.forms) || meet(a.glosses, b.glosses)) return true;
    return a.number && b.number ? a.number === b.number : reaches(a, b) || reaches(b, a);
  };
}
