import { useState } from 'react';
import { DocumentError } from '../../core/documents/refusals.js';
import { reportError } from '../host/errors.js';
import { useAppDispatch } from '../store/storeHooks.js';
import { chooseDocument, keepDocument } from './documentActions.js';

/**
 * Lets the learner choose a file, and stores it. `problem` says why the last one was refused.
 * @param {(key: import('../../core/news/article.js').ArticleKey) => void} onKept
 */
export function useOpenFile(onKept) {
  const dispatch = useAppDispatch();
  const [isOpening, setOpening] = useState(false);
  const [problem, setProblem] = useState('');

  async function choose() {
    setProblem('');
    try {
      const document = await chooseDocument(() => setOpening(true));
      const key = document && (await dispatch(keepDocument(document)));
      if (key) onKept(key);
    } catch (error) {
      if (error instanceof DocumentError) setProblem(error.message);
      else reportError('open that file', error);
    }
    setOpening(false);
  }
  return { choose, isOpening, problem };
}
