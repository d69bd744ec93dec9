import { CELL_BREAK, withoutMarkup } from './examText.js';

/**
 * @import { Item } from '../item.js'
 * @import { TypeName } from './questionTypes.js'
 *
 * @typedef {object} Line
 * @property {string} markup See `parseExamText`.
 * @property {string} english
 * @property {string} [spoken] What the voice is handed, in a listening question.
 *
 * @typedef {keyof typeof SPEAKERS} Speaker
 * @typedef {Line & { role: 'head' | 'text' | 'cells' | Speaker }} TextLine
 *
 * @typedef {object} ExamQuestion
 * @property {string} id Its type and its number in that type, which are unique in a paper.
 * @property {Line} prompt
 * @property {string} [solution] The prompt's markup with the answer in its place.
 * @property {string[]} options As markup.
 * @property {string[]} [spokenOptions] Given where the options are heard and not printed.
 * @property {number} answer The place of the right option.
 * @property {string} why
 * @property {Item[]} links
 * @property {string} [picture] As SVG.
 *
 * A passage or a script with its questions, or a question that stands alone.
 * @typedef {{ type: TypeName, scene?: Line, lines: TextLine[], questions: ExamQuestion[] }} QuestionSet
 */

export const SPEAKERS = { man: '男', woman: '女', man2: '男２', woman2: '女２' };

/** @param {string} role @returns {role is Speaker} */
export const isSpeaker = (role) => Object.hasOwn(SPEAKERS, role);

/** Each question beside its set. @param {QuestionSet[]} sets */
export const questionsIn = (sets) =>
  sets.flatMap((set) => set.questions.map((question) => ({ set, question })));

/** @typedef {ReturnType<typeof questionsIn>[number]} PlacedQuestion */

/** @param {TextLine} line */
function plainLine({ role, markup }) {
  const text = withoutMarkup(markup);
  if (isSpeaker(role)) return `${SPEAKERS[role]}：${text}`;
  return role === 'cells' ? text.replaceAll(CELL_BREAK, '\t') : text;
}

/** A set's passage or script without markup, or null. @param {QuestionSet} set */
export const plainPassage = ({ scene, lines }) =>
  [...(scene?.markup ? [withoutMarkup(scene.markup)] : []), ...lines.map(plainLine)].join('\n') ||
  null;
