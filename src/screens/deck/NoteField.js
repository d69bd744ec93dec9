import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { TextArea } from '../../components/ui/TextArea.js';
import { writeNote } from '../../context/deck/deckActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

const TYPING_PAUSE_MS = 400;
const LONGEST_WAIT_MS = 2000;
const LONGEST_NOTE = 5000;

/** Holds what was typed until it is stored, so that a failed save is tried again. @param {(typed: string) => Promise<boolean>} write */
function draftFor(write) {
  /** @type {string | null} */
  let unsaved = null;
  const saveAfterPause = debounce(save, TYPING_PAUSE_MS, { maxWait: LONGEST_WAIT_MS });
  async function save() {
    saveAfterPause.cancel();
    const typed = unsaved;
    if (typed !== null && (await write(typed)) && unsaved === typed) unsaved = null;
  }
  /** @param {string} typed */
  function change(typed) {
    unsaved = typed;
    saveAfterPause();
  }
  return { change, save };
}

/**
 * Saves as it is typed, and on leaving the field, the screen or the app.
 * @param {{ card: import('../../core/review/card.js').Card }} props
 */
export function NoteField({ card: { id, note } }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(note ?? '');
  const draft = useMemo(() => draftFor((typed) => dispatch(writeNote(id, typed))), [dispatch, id]);
  useEffect(() => {
    // No timer runs while a phone has the app in the background, where it may be killed.
    const subscription = AppState.addEventListener('change', draft.save);
    return () => {
      subscription.remove();
      draft.save();
    };
  }, [draft]);
  return (
    <TextArea
      label="Your note"
      lines={3}
      placeholder="Shown on the back of the card"
      maxLength={Math.max(LONGEST_NOTE, text.length)}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        draft.change(typed);
      }}
      onBlur={draft.save}
    />
  );
}
