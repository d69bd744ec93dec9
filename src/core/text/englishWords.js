/** Words that tell nothing of a meaning. The single letters are what an apostrophe leaves. */
export const STOP_WORDS = new Set(
  `a an the to of for in on at with by as or and be is are am do does did i you it
   please something someone etc s m re ll d`.split(/\s+/),
);

const ENDING = /(?<=\w{3})(?:ing|ed|es|ly|ness|s|e|y)$/;
const STEM_LENGTH = 5;

/**
 * The words that carry an English meaning, cut short so that "decide" and "decided" are one.
 * A meaning of stop words alone, such as "to be", keeps them.
 * @param {string} meaning
 */
export function stemsOf(meaning) {
  const words = meaning.toLowerCase().match(/[a-zà-ÿ\d]+/g) ?? [];
  const telling = words.filter((word) => !STOP_WORDS.has(word));
  return (telling.length ? telling : words).map((word) =>
    word.replace(ENDING, '').slice(0, STEM_LENGTH),
  );
}
