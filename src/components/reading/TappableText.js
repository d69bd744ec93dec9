import { useState } from 'react';
import { reportError } from '../../context/host/errors.js';
import { findLookups } from '../../context/reading/readingQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { overlaps } from '../../core/reading/ranges.js';
import { Sentence } from '../japanese/Sentence.js';
import { WordSheet } from './WordSheet.js';

/** @import { Segment } from '../../core/dictionary/entry.js' */

/**
 * Japanese text in which a tap on any word opens its sheet.
 * @param {Omit<React.ComponentProps<typeof Sentence>, 'onPressAt'> & { shown?: Segment[], onOpen?: () => void }} props
 *   `shown` is the same text with fewer furigana. Those hidden still guide the look-up.
 */
export function TappableText({ segments, shown = segments, highlight, onOpen, ...rest }) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(
    /** @type {{ segments: Segment[], lookups: import('../../core/reading/lookups.js').TapTarget[], place: number } | null} */ (
      null
    ),
  );

  /** @param {import('../../core/reading/ranges.js').Range} piece */
  async function lookUp(piece) {
    try {
      const lookups = await dispatch(findLookups(segments));
      const place = lookups.findIndex((lookup) => overlaps(lookup, piece));
      if (place < 0) return;
      onOpen?.();
      setOpen({ segments, lookups, place });
    } catch (error) {
      reportError('look that up', error);
    }
  }
  return (
    <>
      <Sentence
        {...rest}
        segments={shown}
        highlight={open?.lookups[open.place] ?? highlight}
        onPressAt={lookUp}
      />
      {open && (
        <WordSheet
          {...open}
          onMove={(place) => setOpen({ ...open, place })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
