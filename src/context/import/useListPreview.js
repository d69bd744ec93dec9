import { useEffect, useState } from 'react';
import { messageOf } from '../../core/faults.js';
import { ListError } from '../../core/import/listText.js';
import { logError } from '../../platform/log.js';
import { useAppDispatch, useContentInfo } from '../store/storeHooks.js';
import { chooseList, previewList } from './importActions.js';

/**
 * @typedef {{ name: string, text: string }} ChosenList
 * @typedef {{ source: ChosenList, version: string, percent: number, preview?: import('./importReads.js').Preview }} Matching
 */

/**
 * Takes a list from a file or a paste, and matches it. It matches again when the full dictionary
 * takes the starter's place.
 */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const { version } = useContentInfo();
  const [source, setSource] = useState(/** @type {ChosenList | null} */ (null));
  const [matching, setMatching] = useState(/** @type {Matching | null} */ (null));
  const [problem, setProblem] = useState('');

  /** @param {unknown} error */
  function refuse(error) {
    logError('reading a word list', error);
    setSource(null);
    setProblem(
      error instanceof ListError ? error.message : `Couldn’t read the list: ${messageOf(error)}`,
    );
  }

  useEffect(() => {
    if (!source) return undefined;
    let isWanted = true;
    const letScreenDraw = () => new Promise((resolve) => setTimeout(() => resolve(null), 0));
    /** @param {number} fraction */
    async function show(fraction) {
      if (!isWanted) throw new Error('The list is no longer wanted.');
      if (source) setMatching({ source, version, percent: 100 * fraction });
      await letScreenDraw();
    }
    letScreenDraw()
      .then(() => dispatch(previewList(source.text, show)))
      .then(
        (preview) => isWanted && setMatching({ source, version, percent: 100, preview }),
        (error) => isWanted && refuse(error),
      );
    return () => void (isWanted = false);
  }, [dispatch, source, version]);

  /** @param {ChosenList | null} next */
  function read(next) {
    setProblem('');
    setSource(next);
  }
  const current = matching?.source === source && matching?.version === version ? matching : null;
  return {
    source,
    percent: current?.percent ?? 0,
    preview: current?.preview,
    problem,
    read,
    readFile: () => chooseList().then((file) => file && read(file), refuse),
  };
}
