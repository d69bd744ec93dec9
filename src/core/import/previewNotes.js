// What the preview says of a list, so that nothing is dropped or changed unseen.
import uniq from 'lodash/uniq.js';
import { countReviews } from '../anki/history.js';
import { countOf } from '../text/wording.js';
import { nameOfColumn, ROLES } from './columns.js';
import { LONGEST_TEXT } from './row.js';

/** @import { Sheet } from './readList.js' */

const MOST_NAMED = 3;

/** @param {string[]} names */
const named = (names) =>
  names
    .slice(0, MOST_NAMED)
    .map((name) => `“${name}”`)
    .join(', ') + (names.length > MOST_NAMED ? ' and others' : '');

/** @param {Sheet} sheet */
function describeColumns({ name, columns }) {
  const read = uniq(
    columns.flatMap(({ role }) =>
      role === 'none' || role === 'item' ? [] : ROLES[role].toLowerCase(),
    ),
  );
  const leftOut = columns.filter(({ role }) => role === 'none').map(nameOfColumn);
  const sentence = `${name ? `${name}: read` : 'Read'} as ${read.join(', ') || 'nothing'}.`;
  return leftOut.length ? `${sentence} Left out: ${named(leftOut)}.` : sentence;
}

/** @param {import('./matches.js').Match[][]} chosen */
function describeHistory(chosen) {
  const { kept, leftOut } = countReviews(chosen);
  const isBegun = chosen
    .flat()
    .some(({ note }) => note?.cards.some(({ schedule }) => schedule.state !== 'new'));
  return [
    isBegun
      ? `The cards keep their schedules and ${countOf(kept, 'review')}.`
      : 'This package has no history. To bring yours, tick “Include scheduling information” when you export from Anki.',
    leftOut > 0 &&
      `Left out: ${countOf(leftOut, 'review')} of cards that ask a word in the same way as another, or in a way that this app lacks.`,
    'Sounds and pictures are not imported.',
  ];
}

/** @param {Sheet[]} sheets @param {import('./matches.js').Match[][]} chosen @returns {string[]} */
export function previewNotes(sheets, chosen) {
  const headings = sheets.flatMap((sheet) => sheet.headings);
  const cut = chosen.flat().filter(({ row }) => row.isCut);
  return [
    ...sheets.map(describeColumns),
    headings.length > 0 && `Taken for ${countOf(headings.length, 'heading')}: ${named(headings)}.`,
    cut.length > 0 &&
      `Cut to fit a card, which holds ${LONGEST_TEXT.toLocaleString('en-US')} characters in a field: ${named(cut.map(({ card }) => card.headword.slice(0, 20)))}.`,
    ...(sheets[0].cardsOf ? describeHistory(chosen) : []),
  ].filter((note) => typeof note === 'string');
}
