/** KANJIDIC2 also names a kanji's place among the radicals and in the old calendar. */
const LORE = /\bradical\b|\(no\. ?\d+\)|\(kokuji\)|Chinese zodiac|calendar sign|^\d+-\d+ ?[AP]M/i;

/** A kanji's meanings without those, unless it has no others. @param {string[]} meanings */
export function usefulMeanings(meanings) {
  const useful = meanings.filter((meaning) => !LORE.test(meaning));
  return useful.length ? useful : meanings;
}
