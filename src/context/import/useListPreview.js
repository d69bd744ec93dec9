import { useEffect, useState } from 'react';
import { messageOf } from '../../core/faults.js';
import { ListError } from '../../core/import/listText.js';
import { readList } from '../../core/import/readList.js';
import { logError } from '../../platform/log.js';
import { useAppDispatch, useContentInfo } from '../store/storeHooks.js';
import { chooseList, correctMatch, previewList } from './importActions.js';

/**
 * @import { Correction, Match } from '../../core/import/matches.js'
 * @import { ListSource } from './readSource.js'
 *
 * @typedef {{ source: ListSource, version: string, percent: number, matches?: Match[] }} Matching
 */

const letScreenDraw = () => new Promise((resolve) => setTimeout(() => resolve(null), 0));

/**
 * Takes a list from a file or a paste, and matches it. It matches again when a column is changed,
 * and when the full dictionary takes the starter's place. A row that was corrected stays so.
 */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const { version } = useContentInfo();
  const [source, setSource] = useState(/** @type {ListSource | null} */ (null));
  const [opening, setOpening] = useState(/** @type {number | null} */ (null));
  const [matching, setMatching] = useState(/** @type {Matching | null} */ (null));
  const [problem, setProblem] = useState('');
  const [corrections] = useState(
    /** @returns {import('./importReads.js').Corrections} */ () => new WeakMap(),
  );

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
      .then(() => dispatch(previewList(source.sheets, show, corrections)))
      .then(
        (matches) => isWanted && setMatching({ source, version, percent: 100, matches }),
        (error) => isWanted && refuse(error),
      );
    return () => void (isWanted = false);
  }, [corrections, dispatch, source, version]);

  /** @param {() => Promise<ListSource | null>} read */
  async function open(read) {
    setProblem('');
    await read().then(setSource, refuse);
    setOpening(null);
  }

  /** @param {Match} old @param {Correction} correction */
  async function correct(old, correction) {
    corrections.set(old.cells, correction);
    const corrected = await dispatch(correctMatch(old, corrections));
    if (!corrected) {
      corrections.delete(old.cells);
      return;
    }
    setMatching(
      (now) =>
        now && {
          ...now,
          matches: now.matches?.map((match) => (match === old ? corrected : match)),
        },
    );
  }

  const current = matching?.source === source && matching?.version === version ? matching : null;
  return {
    source,
    setSource,
    /** How far a package has been unpacked, while it is. */
    opening,
    percent: current?.percent ?? 0,
    matches: current?.matches,
    correct,
    problem,
    readPaste: (/** @type {string} */ text) =>
      open(async () => ({ name: 'Your list', sheets: readList(text) })),
    readFile: () => open(() => chooseList((fraction) => setOpening(100 * fraction))),
  };
}
