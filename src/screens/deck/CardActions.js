import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { LongJob, useLongJob } from '../../components/ui/LongJob.js';
import { removeFromDeck, resetToNew, setSuspended } from '../../context/deck/deckActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';

const QUESTIONS = {
  Reset: {
    text: 'A card that is reset loses its schedule, and waits among the new cards. Its note and its history stay.',
    change: resetToNew,
    doing: 'Resetting',
    done: 'reset',
  },
  Remove: {
    text: 'A card’s schedule, note and history are deleted with it, so your accuracy chart changes too. This cannot be undone.',
    change: removeFromDeck,
    doing: 'Removing',
    done: 'removed',
  },
};

/**
 * Suspend, reset and remove, for one card or many.
 * @param {{ cards: import('./useSelection.js').Chosen[], onDone: (done: string) => void }} props
 */
export function CardActions({ cards, onDone }) {
  const dispatch = useAppDispatch();
  // The verb stays while the dialog fades.
  const [{ verb, isOpen }, setQuestion] = useState({
    verb: /** @type {keyof typeof QUESTIONS} */ ('Reset'),
    isOpen: false,
  });
  const job = useLongJob();
  const ids = cards.map(({ deckId }) => deckId);
  const disabled = ids.length === 0;
  const resumes = !disabled && cards.every(({ suspended }) => suspended);
  const counted = countOf(ids.length, 'card');

  /** @param {ReturnType<typeof removeFromDeck>} change @param {string} done */
  async function apply(change, done) {
    if (!(await dispatch(change))) return;
    notify(`${counted} ${done}.`);
    onDone(done);
  }
  const { text, change, doing, done } = QUESTIONS[verb];
  return (
    <>
      {job.percent !== null ? (
        <LongJob label={`${doing} ${counted}`} percent={job.percent} />
      ) : (
        <ButtonRow>
          <Button
            kind="secondary"
            label={resumes ? 'Resume' : 'Suspend'}
            disabled={disabled}
            onPress={() => apply(setSuspended(ids, !resumes), resumes ? 'resumed' : 'suspended')}
          />
          <Button
            kind="secondary"
            label="Reset"
            disabled={disabled}
            onPress={() => setQuestion({ verb: 'Reset', isOpen: true })}
          />
          <Button
            kind="danger"
            label="Remove"
            disabled={disabled}
            onPress={() => setQuestion({ verb: 'Remove', isOpen: true })}
          />
        </ButtonRow>
      )}
      <ConfirmDialog
        isOpen={isOpen}
        title={`${verb} ${ids.length === 1 ? 'this card' : counted}?`}
        text={text}
        confirmLabel={`${verb} ${ids.length === 1 ? 'card' : 'cards'}`}
        onConfirm={() => job.run((onProgress) => apply(change(ids, onProgress), done))}
        onClose={() => setQuestion({ verb, isOpen: false })}
      />
    </>
  );
}
