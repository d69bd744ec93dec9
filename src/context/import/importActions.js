import { ankiItemOf } from '../../core/anki/history.js';
import { dayOf } from '../../core/days.js';
import { deckTable } from '../../core/import/deckTable.js';
import { ankiReport, importReport } from '../../core/import/importReport.js';
import { cardOfMatches } from '../../core/import/matches.js';
import { countOf } from '../../core/text/wording.js';
import { readReviews } from '../../data/anki/collection.js';
import { withProgress } from '../../data/database.js';
import { saveAnkiItems, undoAnkiItems } from '../../data/learner/ankiHistory.js';
import { getEveryCard } from '../../data/learner/deckList.js';
import { addItems } from '../../data/learner/items.js';
import { saveKnown, undoKnown } from '../../data/learner/known.js';
import { getListCards } from '../../data/learner/lists.js';
import { saveFile, withChosenFile } from '../../platform/files';
import { openBytes } from '../../platform/sqlite';
import { changeDeck } from '../deck/deckActions.js';
import { reportError } from '../host/errors.js';
import { notify } from '../host/notices.js';
import { undoWithdrawn } from '../review/reviewSlice.js';
import { changeSettings } from '../settings/settingsActions.js';
import { readCorrected, readMatches } from './importReads.js';
import { readSource } from './readSource.js';

/**
 * @import { Match } from '../../core/import/matches.js'
 * @import { NewCard } from '../../core/review/card.js'
 * @import { Database } from '../../data/database.js'
 * @import { Thunk } from '../store/store.js'
 * @import { Corrections, OnProgress } from './importReads.js'
 *
 * What an import did, and so what undoing it takes back.
 * @typedef {{ added: NewCard[], marked: NewCard[] } | import('../../data/learner/ankiHistory.js').AnkiReceipt} Receipt
 * @typedef {{ receipt: Receipt, report: { title: string, text: string }, cards: NewCard[] }} Outcome
 */

/** Null if the dialog was cancelled. Call it straight from a tap. @param {OnProgress} [onProgress] */
export const chooseList = (onProgress) =>
  withChosenFile((file) => readSource(file, openBytes, onProgress));

/**
 * @param {import('../../core/import/readList.js').Sheet[]} sheets
 * @param {OnProgress} [onProgress] @param {Corrections} [corrections]
 * @returns {Thunk<Match[]>}
 */
export const previewList =
  (sheets, onProgress, corrections) =>
  (_dispatch, _getState, { databases }) =>
    readMatches(databases, sheets, onProgress, corrections);

/** @param {Match} match @param {Corrections} corrections @returns {Thunk<Match | void>} */
export const correctMatch =
  (match, corrections) =>
  (_dispatch, _getState, { databases }) =>
    readCorrected(databases, [match], corrections).then(
      ([corrected]) => corrected,
      (error) => reportError('read that word', error),
    );

/**
 * All of the cards, or none.
 * @param {NewCard[]} cards @param {'new' | 'known'} as @param {OnProgress} [onProgress]
 */
export const importCards = (cards, as, onProgress) =>
  changeDeck(async (_dispatch, getState, { databases }) => {
    const learner = withProgress(databases.learner, onProgress);
    const receipt =
      as === 'known'
        ? await saveKnown(learner, cards, 'import', Date.now())
        : { added: await addItems(learner, cards, 'import', Date.now()), marked: [] };
    const counts = { added: receipt.added.length, marked: receipt.marked.length };
    return {
      receipt,
      cards,
      report: importReport(as, counts, getState().settings.values.newPerDay),
    };
  });

/** Likewise. @param {Match[][]} chosen @param {Database} collection @param {OnProgress} [onProgress] */
const importPackage = (chosen, collection, onProgress) =>
  changeDeck(async (dispatch, getState, { databases }) => {
    const learner = withProgress(databases.learner, onProgress);
    const receipt = await saveAnkiItems(
      learner,
      chosen.map(ankiItemOf),
      readReviews(collection),
      Date.now(),
    );
    // The card that was last graded may have been replaced.
    dispatch(undoWithdrawn());
    const turnsRecallOn = receipt.hasRecallCards && !getState().settings.values.asksRecall;
    // Its failure is told, and must not pass for that of the import, which is stored by now.
    if (turnsRecallOn) {
      await dispatch(changeSettings({ asksRecall: true })).catch((error) =>
        reportError('switch Recall on', error),
      );
    }
    return { receipt, cards: [], report: ankiReport(receipt, turnsRecallOn) };
  });

/**
 * @param {Match[][]} chosen The rows of each card.
 * @param {'new' | 'known' | Database} as A package's collection says how far each card is.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Outcome | false>}
 */
export const importMatches = (chosen, as, onProgress) =>
  typeof as === 'string'
    ? importCards(chosen.map(cardOfMatches), as, onProgress)
    : importPackage(chosen, as, onProgress);

/** @param {Receipt} receipt @param {OnProgress} [onProgress] */
export const undoImport = (receipt, onProgress) =>
  changeDeck((_dispatch, _getState, { databases }) => {
    const learner = withProgress(databases.learner, onProgress);
    return 'replaced' in receipt
      ? undoAnkiItems(learner, receipt)
      : undoKnown(learner, receipt.marked, receipt.added);
  });

/** The whole deck, or one list. @param {{ id: number, name: string }} [list] @returns {Thunk} */
export const exportDeck =
  (list) =>
  async (_dispatch, _getState, { databases: { learner } }) => {
    try {
      const cards = await (list ? getListCards(learner, list.id) : getEveryCard(learner));
      // Each system forbids other signs in a file's name.
      const stem = list ? list.name.replace(/[^\p{L}\p{N}]+/gu, '-') : `deck-${dayOf(Date.now())}`;
      const bytes = new TextEncoder().encode(deckTable(cards, !list));
      if (await saveFile({ name: `kotoba-${stem}.csv`, type: 'text/csv', bytes })) {
        notify(`${countOf(cards.length, 'card')} exported as a table for Anki or a spreadsheet.`);
      }
    } catch (error) {
      reportError('export the cards', error);
    }
  };
