import { mixOptions } from '../tests/question.js';

/**
 * A practice text's questions, for a round.
 * @param {import('./article.js').Article} article
 * @param {import('../tests/question.js').Random} random
 * @returns {import('../tests/question.js').Question[]}
 */
export const questionsOn = ({ questions }, random) =>
  questions.map(({ ask, answers: [right, ...wrong] }) => ({
    type: 'comprehension',
    item: null,
    ask: 'According to the text',
    prompt: { english: ask },
    solution: { english: ask, note: right },
    optionsIn: 'english',
    ...mixOptions(right, wrong, random),
  }));
