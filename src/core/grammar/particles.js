/** Particles, the copula and endings, which mean nothing alone. */
const GRAMMAR_CLASS = /^(?:prt|cop|aux(?:-v|-adj)?)$/;

/**
 * The course's sentence for a word that can only be asked in one, as も can. Other words have none.
 * @param {import('../dictionary/entry.js').Word} word
 */
export const sentenceToAskIn = ({ course }) =>
  course && GRAMMAR_CLASS.test(course.pos[0]) ? course.example : null;
