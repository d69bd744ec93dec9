import { dayOf } from '../../core/days.js';
import { deckTable } from '../../core/import/deckTable.js';
import { MAX_BYTES, textOfFile } from '../../core/import/listText.js';
import { countOf } from '../../core/text/wording.js';
import { withProgress } from '../../data/database.js';
import { getEveryCard } from '../../data/learner/deckList.js';
import { addItems } from '../../data/learner/items.js';
import { saveKnown, undoKnown } from '../../data/learner/known.js';
import { openFile, saveFile } from '../../platform/files';
import { changeDeck } from '../deck/deckActions.js';
import { reportError } from '../host/errors.js';
import { notify } from '../host/notices.js';
import { readPreview } from './importReads.js';

/**
 * @import { NewCard } from '../../core/review/card.js'
 * @import { Thunk } from '../store/store.js'
 * @import { OnProgress } from './importReads.js'
 *
 * What an import did, and so what undoing it takes back.
 * @typedef {{ added: NewCard[], marked: NewCard[] }} Receipt
 */

/** Null if the dialog was cancelled. Call it straight from a tap. */
export async function chooseList() {
  const file = await openFile(MAX_BYTES);
  return file && { name: file.name, text: textOfFile(file) };
}

/**
 * @param {string} text @param {OnProgress} onProgress
 * @returns {Thunk<import('./importReads.js').Preview>}
 */
export const previewList =
  (text, onProgress) =>
  (_dispatch, _getState, { databases }) =>
    readPreview(databases, text, onProgress);

/**
 * All of the cards, or none.
 * @param {NewCard[]} cards @param {'new' | 'known'} as @param {OnProgress} [onProgress]
 */
export const importCards = (cards, as, onProgress) =>
  changeDeck(async (_dispatch, _getState, { databases }) => {
    const learner = withProgress(databases.learner, onProgress);
    if (as === 'known') return saveKnown(learner, cards, 'import', Date.now());
    const added = await addItems(learner, cards, 'import', Date.now());
    return /** @type {Receipt} */ ({ added, marked: [] });
  });

/** @param {Receipt} receipt @param {OnProgress} [onProgress] */
export const undoImport = ({ added, marked }, onProgress) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    undoKnown(withProgress(databases.learner, onProgress), marked, added),
  );

/** @returns {Thunk} */
export const exportDeck =
  () =>
  async (_dispatch, _getState, { databases }) => {
    try {
      const cards = await getEveryCard(databases.learner);
      const name = `kotoba-deck-${dayOf(Date.now())}.csv`;
      const bytes = new TextEncoder().encode(deckTable(cards));
      if (await saveFile({ name, type: 'text/csv', bytes })) {
        notify(`${countOf(cards.length, 'card')} exported as a table for Anki or a spreadsheet.`);
      }
    } catch (error) {
      reportError('export the deck', error);
    }
  };
