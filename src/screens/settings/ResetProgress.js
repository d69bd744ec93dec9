import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { LongJob, useLongJob } from '../../components/ui/LongJob.js';
import { useStoredData } from '../../context/backup/backupQueries.js';
import { resetProgress } from '../../context/deck/deckActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { earlierData } from '../../core/backup/wording.js';

const WHAT_GOES =
  'This deletes all your cards, notes and reviews, your lesson, writing and reading progress, your test and practice results, your own texts and books, and the saved news. It cannot be undone. Your settings, streak and backups stay.';

export function ResetProgress() {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const job = useLongJob();
  const replaced = useStoredData(undefined)?.replaced;

  async function reset() {
    const isDone = await job.run((onProgress) => dispatch(resetProgress(onProgress)));
    if (isDone) notify('Your progress has been reset.');
  }
  return (
    <>
      {job.percent === null ? (
        <Button kind="danger" label="Reset progress" onPress={() => setAsking(true)} />
      ) : (
        <LongJob label="Resetting your progress" percent={job.percent} />
      )}
      <ConfirmDialog
        isOpen={isAsking}
        title="Reset progress?"
        text={
          replaced
            ? `${WHAT_GOES} So does ${earlierData(replaced)}, under Backup and restore.`
            : WHAT_GOES
        }
        confirmLabel="Reset"
        onConfirm={reset}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
