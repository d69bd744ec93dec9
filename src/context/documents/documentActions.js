/** @import { ArticleKey } from '../../core/news/article.js' */
import { readDocument } from '../../core/documents/readDocument.js';
import { addDocument } from '../../data/learner/documents.js';
import { withChosenFile } from '../../platform/files';
import { saveChange } from '../store/saveChange.js';

/**
 * Null if the dialog was cancelled. Call it straight from a tap.
 * @param {() => void} onChosen Reading a long book takes a moment from here.
 * @throws {import('../../core/documents/refusals.js').DocumentError}
 */
export const chooseDocument = (onChosen) =>
  withChosenFile((file) => {
    onChosen();
    return readDocument(file);
  });

/** Resolves with its key. @param {import('../../core/documents/readDocument.js').NewDocument} document */
export const keepDocument = (document) =>
  saveChange(['articles'], async (_dispatch, _getState, { databases }) => {
    const id = await addDocument(databases.learner, document, Date.now());
    return /** @type {ArticleKey} */ ({ source: 'document', id });
  });
