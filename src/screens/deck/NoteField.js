import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { TextArea } from '../../components/ui/TextArea.js';
import { writeNote } from '../../context/deck/deckActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { charactersOver } from '../../core/text/textLimit.js';

const TYPING_PAUSE_MS = 400;
const LONGEST_WAIT_MS = 2000;
const LONGEST_NOTE = 5000;

/**
 * Holds what was typed until it is stored, so that a failed save is tried again.
 * @param {(typed: string) => Promise<boolean>} write @param {(isUnsaved: boolean) => void} onChange
 */
function draftFor(write, onChange) {
  /** @type {string | null} */
  let unsaved = null;
  /** @param {string | null} typed */
  function hold(typed) {
    unsaved = typed;
    onChange(typed !== null);
  }
  async function store() {
    const typed = unsaved;
    if (typed !== null && (await write(typed)) && unsaved === typed) hold(null);
    return unsaved === null;
  }
  let lastSave = Promise.resolve(true);
  const saveAfterPause = debounce(save, TYPING_PAUSE_MS, { maxWait: LONGEST_WAIT_MS });
  /** Resolves with whether all is stored. One at a time, or a blur and a Back would both write. */
  function save() {
    saveAfterPause.cancel();
    return (lastSave = lastSave.then(store));
  }
  /** @param {string} typed */
  function change(typed) {
    hold(typed);
    saveAfterPause();
  }
  return { change, save, discard: () => hold(null) };
}

/**
 * Saves as it is typed, and on leaving the field, the screen or the app.
 * @param {{ card: import('../../core/review/card.js').Card }} props
 */
export function NoteField({ card: { id, note } }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(note ?? '');
  const [isUnsaved, setUnsaved] = useState(false);
  // An import can bring a longer note, which must still be open to correction.
  const [limit] = useState(Math.max(LONGEST_NOTE, [...text].length));
  const draft = useMemo(
    () =>
      draftFor(
        async (typed) => !charactersOver(typed, limit) && dispatch(writeNote(id, typed)),
        setUnsaved,
      ),
    [dispatch, id, limit],
  );
  useEffect(() => {
    // No timer runs while a phone has the app in the background, where it may be killed.
    const subscription = AppState.addEventListener('change', draft.save);
    return () => {
      subscription.remove();
      draft.save();
    };
  }, [draft]);
  return (
    <>
      <TextArea
        label="Your note"
        lines={3}
        placeholder="Shown on the back of the card"
        limit={limit}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          draft.change(typed);
        }}
        onBlur={draft.save}
      />
      <DiscardGuard isOn={isUnsaved} what="note" save={draft.save} onDiscard={draft.discard} />
    </>
  );
}
