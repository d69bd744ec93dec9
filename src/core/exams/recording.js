import { isSpeaker } from './paper.js';

/**
 * @import { ExamQuestion, Line, QuestionSet, Speaker } from './paper.js'
 *
 * Something to say, and the silence that follows it.
 * @typedef {{ voice: Speaker | 'narrator', text: string, pauseMs: number }} Step
 */

/** Most devices have one Japanese voice. iOS takes a pitch between 0.5 and 2. */
export const PITCHES = { narrator: 1, man: 0.7, woman: 1.3, man2: 0.55, woman2: 1.6 };

const PAUSE_MS = { turn: 350, part: 1200, toReadOptions: 12_000 };
const NUMBERS = ['いち', 'に', 'さん', 'よん'];

/** @param {Pick<Line, 'spoken'> | undefined} line @returns {Step[]} */
const narrate = (line, pauseMs = PAUSE_MS.part) =>
  line?.spoken ? [{ voice: 'narrator', text: line.spoken, pauseMs }] : [];

/** A reply comes from the other speaker. @param {QuestionSet} set @param {ExamQuestion} question @returns {Step[]} */
function spokenOptions({ type, lines }, { spokenOptions: options = [] }) {
  const replier = lines[0]?.role === 'man' ? 'woman' : 'man';
  return options.flatMap((text, place) => [
    ...narrate({ spoken: NUMBERS[place] }, PAUSE_MS.turn),
    { voice: type === 'response' ? replier : 'narrator', text, pauseMs: PAUSE_MS.part },
  ]);
}

/** JFT Basic prints its scene and its question. @param {import('../lessons/tracks.js').Track} track */
export const hasNarrator = (track) => track !== 'JFT';

/**
 * A listening question as it is heard, in the real exam's order.
 * @param {import('../lessons/tracks.js').Track} track @param {QuestionSet} set
 * @returns {Step[]}
 */
export function recordingOf(track, set) {
  const { type, scene, lines, questions } = set;
  const talk = lines.flatMap(({ role, spoken }, at) => {
    const pauseMs = at < lines.length - 1 ? PAUSE_MS.turn : PAUSE_MS.part;
    return isSpeaker(role) && spoken ? { voice: role, text: spoken, pauseMs } : [];
  });
  if (!hasNarrator(track)) return talk;
  const [{ prompt }] = questions;
  return [
    ...narrate(scene),
    ...(type === 'task' ? narrate(prompt) : []),
    ...(type === 'point' ? narrate(prompt, PAUSE_MS.toReadOptions) : []),
    ...talk,
    ...questions.flatMap((question) => [
      ...narrate(question.prompt),
      ...spokenOptions(set, question),
    ]),
  ];
}
