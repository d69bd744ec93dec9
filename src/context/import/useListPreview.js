import { useEffect, useState } from 'react';
import { messageOf } from '../../core/faults.js';
import { ListError } from '../../core/import/listText.js';
import { readList } from '../../core/import/readList.js';
import { logError } from '../../platform/log.js';
import { useAppDispatch, useContentInfo } from '../store/storeHooks.js';
import { chooseList, previewList } from './importActions.js';

/**
 * @import { Match } from '../../core/import/matches.js'
 * @import { ListSource } from './readSource.js'
 *
 * @typedef {{ source: ListSource, version: string, percent: number, matches?: Match[] }} Matching
 */

const letScreenDraw = () => new Promise((resolve) => setTimeout(() => resolve(null), 0));

/**
 * Takes a list from a file or a paste, and matches it. It matches again when a column is changed,
 * and when the full dictionary takes the starter's place.
 */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const { version } = useContentInfo();
  const [source, setSource] = useState(/** @type {ListSource | null} */ (null));
  const [opening, setOpening] = useState(/** @type {number | null} */ (null));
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

  const collection = source?.collection;
  useEffect(() => () => void collection?.close(), [collection]);

  useEffect(() => {
    if (!source) return undefined;
    let isWanted = true;
    /** @param {number} fraction */
    async function show(fraction) {
      if (!isWanted) throw new Error('The list is no longer wanted.');
      if (source) setMatching({ source, version, percent: 100 * fraction });
      await letScreenDraw();
    }
    letScreenDraw()
      .then(() => dispatch(previewList(source.sheets, show)))
      .then(
        (matches) => isWanted && setMatching({ source, version, percent: 100, matches }),
        (error) => isWanted && refuse(error),
      );
    return () => void (isWanted = false);
  }, [dispatch, source, version]);

  /** @param {() => Promise<ListSource | null>} read */
  async function open(read) {
    setProblem('');
    await read().then(setSource, refuse);
    setOpening(null);
  }
  const current = matching?.source === source && matching?.version === version ? matching : null;
  return {
    source,
    setSource,
    /** How far a package has been unpacked, while it is. */
    opening,
    percent: current?.percent ?? 0,
    matches: current?.matches,
    /** @param {Match} old @param {Match} corrected */
    correct: (old, corrected) =>
      setMatching(
        (now) =>
          now && {
            ...now,
            matches: now.matches?.map((match) => (match === old ? corrected : match)),
          },
      ),
    problem,
    readPaste: (/** @type {string} */ text) =>
      open(async () => ({ name: 'Your list', sheets: readList(text) })),
    readFile: () => open(() => chooseList((fraction) => setOpening(100 * fraction))),
  };
}
