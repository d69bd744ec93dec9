import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useRecogniser } from './lookupQueries.js';

/** Half of a frame, which leaves the other half to the pen. */
const SLICE_MS = 8;

/**
 * The characters that a drawing may be. They are worked out in slices, so that the next stroke's ink
 * never waits, and those of the stroke before stay until then.
 * @param {import('../../core/writing/geometry.js').Stroke[]} strokes
 */
export function useCandidates(strokes) {
  const recognise = useRecogniser(undefined);
  const [candidates, setCandidates] = useState(/** @type {string[]} */ ([]));
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!recognise) return;
    let isWanted = true;
    let sliceEnd = 0;
    async function pause() {
      if (Date.now() < sliceEnd) return;
      // Work that is no longer wanted is never resumed.
      await new Promise((resume) => setTimeout(() => isWanted && resume(undefined)));
      sliceEnd = Date.now() + SLICE_MS;
    }
    recognise(strokes, pause).then(
      (found) => isWanted && setCandidates(found),
      (error) => isWanted && showBoundary(error),
    );
    return () => {
      isWanted = false;
    };
  }, [recognise, strokes, showBoundary]);

  return strokes.length > 0 ? candidates : [];
}
