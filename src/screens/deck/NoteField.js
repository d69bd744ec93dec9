import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { TextArea } from '../../components/ui/TextArea.js';
import { writeNote } from '../../context/deck/deckActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

const TYPING_PAUSE_MS = 400;
const LONGEST_NOTE = 5000;

/**
 * Saves as it is typed, so that leaving by any means loses nothing.
 * @param {{ card: import('../../core/review/card.js').Card }} props
 */
export function NoteField({ card: { id, note } }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(note ?? '');
  const save = useMemo(
    () =>
      debounce((/** @type {string} */ typed) => dispatch(writeNote(id, typed)), TYPING_PAUSE_MS),
    [dispatch, id],
  );
  useEffect(() => () => void save.flush(), [save]);
  return (
    <TextArea
      label="Your note"
      lines={3}
      placeholder="Shown on the back of the card"
      maxLength={Math.max(LONGEST_NOTE, text.length)}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        save(typed);
      }}
      onBlur={() => save.flush()}
    />
  );
}
