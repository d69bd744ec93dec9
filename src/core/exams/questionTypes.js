export const SKILLS = /** @type {const} */ (['vocabulary', 'grammar', 'reading', 'listening']);

/**
 * @typedef {(typeof SKILLS)[number]} Skill
 *
 * @typedef {object} QuestionType
 * @property {string} name
 * @property {Skill} skill
 * @property {string} instruction
 * @property {number} inRound How many questions make about five minutes of practice.
 * @property {boolean} [hasPassage]
 * @property {number} [optionCount] Where it is not four.
 */

/** @param {string} name @param {string} instruction @param {Skill} skill @returns {QuestionType} */
const brief = (name, instruction, skill = 'vocabulary') => ({
  name,
  skill,
  instruction,
  inRound: 10,
});

/** @param {string} name @param {number} inRound @returns {QuestionType} */
const passage = (name, inRound) => ({
  name,
  skill: 'reading',
  instruction: 'Read, and choose the best answer.',
  inRound,
  hasPassage: true,
});

/** @param {string} name @param {string} instruction @param {number} inRound @returns {QuestionType} */
const heard = (name, instruction, inRound = 4) => ({
  name,
  skill: 'listening',
  instruction,
  inRound,
});

const FILL_THE_GAP = 'Choose what best fills the gap.';
const LISTEN_AND_ANSWER = 'Listen, and choose the best answer.';

export const QUESTION_TYPES = {
  picture: brief('Word meaning', 'Choose the word for the picture.'),
  reading: brief('Kanji reading', 'How is the underlined word read?'),
  spelling: brief('Spelling', 'How is the underlined word written?'),
  formation: brief('Word formation', 'Choose what completes the word.'),
  context: brief('Words in context', FILL_THE_GAP),
  kanjiUse: brief('Kanji in use', FILL_THE_GAP),
  paraphrase: brief('Paraphrase', 'Choose what is nearest in meaning to the underlined part.'),
  usage: { ...brief('Word usage', 'Choose the sentence that uses this word best.'), inRound: 5 },
  grammar: brief('Grammar forms', FILL_THE_GAP, 'grammar'),
  expression: brief('Expressions', FILL_THE_GAP, 'grammar'),
  order: brief('Sentence order', 'Put the four pieces in order. Which one is at ★?', 'grammar'),
  textGrammar: {
    ...brief('Grammar in a text', 'Choose what best fills this gap of the text.', 'grammar'),
    inRound: 4,
    hasPassage: true,
  },
  short: passage('Short passages', 2),
  middle: passage('Middle passages', 1),
  long: passage('Long passages', 1),
  compare: passage('Comparing texts', 1),
  argument: passage('Following an argument', 1),
  search: passage('Finding information', 1),
  task: heard('What to do next', 'Hear the question, then the talk. Choose the best answer.'),
  point: heard('The key point', 'Hear the question, read the options, then hear the talk.'),
  gist: heard('The general idea', 'Hear the talk. The question and options are spoken after it.'),
  utterance: {
    ...heard('What to say', 'Hear the situation, then three things to say. Choose the best.', 8),
    optionCount: 3,
  },
  response: {
    ...heard('Quick replies', 'Hear one line, then three replies. Choose the best.', 10),
    optionCount: 3,
  },
  combine: heard('Longer talks', 'Hear a longer talk, and then the question.', 2),
  talk: heard('Conversations', LISTEN_AND_ANSWER),
  counter: heard('Shops and public places', LISTEN_AND_ANSWER),
  announcement: heard('Announcements', LISTEN_AND_ANSWER),
};

/** @typedef {keyof typeof QUESTION_TYPES} TypeName */

/** @param {string} name @returns {name is TypeName} */
export const isTypeName = (name) => Object.hasOwn(QUESTION_TYPES, name);

/** @param {TypeName} type */
export const isHeard = (type) => QUESTION_TYPES[type].skill === 'listening';
