import { useState } from 'react';
import { BackupStep } from '../components/backup/BackupStep.js';
import { ErrorDetails } from '../components/ui/ErrorDetails.js';
import { Button } from '../components/ui/Button.js';
import { ConfirmDialog } from '../components/ui/ConfirmDialog.js';
import { FullPage } from '../components/ui/FullPage.js';
import { Headword } from '../components/japanese/Headword.js';
import { Message } from '../components/ui/Message.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { isFree } from '../context/backup/backupSlice.js';
import { openBackup } from '../context/backup/openBackup.js';
import { launch as launchAgain, startWithEmptyDeck } from '../context/launch/launchActions.js';
import { useAppDispatch, useAppSelector } from '../context/store/storeHooks.js';

/** @import { LaunchState, Problem } from '../context/launch/launchSlice.js' */

/** @type {Record<Problem, { title: string, text: string }>} */
const PROBLEMS = {
  storage: {
    title: 'The app has nowhere to store its data',
    text: 'It needs this browser’s storage for the dictionary and your cards. Leave any private window, or allow this site to store data.',
  },
  content: {
    title: 'The dictionary could not be set up',
    text: 'It needs about 100 MB of free space. Your cards are safe.',
  },
  learner: {
    title: 'Your cards could not be opened',
    text: 'Nothing has been changed. Check that this device has free space, and that this is not a private window.',
  },
  learnerFault: {
    title: 'Your cards could not be opened',
    text: 'Nothing has been changed, and the file does not look damaged. The cause is below.',
  },
  learnerDamaged: {
    title: 'The file with your cards is damaged',
    text: 'It has been kept as it is. You can restore a backup, or go on with an empty deck.',
  },
  learnerNewer: {
    title: 'Your cards were saved by a newer version',
    text: 'Update the app to open them. They have been left untouched.',
  },
};

/** @param {{ problem: Problem, detail: string }} props */
function Failure({ problem, detail }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const isRestoring = useAppSelector(({ backup }) => !isFree(backup));
  const isDamaged = problem === 'learnerDamaged';
  if (isDamaged && isRestoring) {
    return (
      <Message title={PROBLEMS[problem].title}>
        <BackupStep />
      </Message>
    );
  }
  return (
    <Message {...PROBLEMS[problem]}>
      {isDamaged && <BackupStep />}
      {isDamaged && <Button label="Restore a backup" onPress={() => dispatch(openBackup())} />}
      <Button
        kind={isDamaged ? 'secondary' : 'primary'}
        label="Try again"
        onPress={() => dispatch(launchAgain())}
      />
      {isDamaged && (
        <Button kind="danger" label="Start with an empty deck" onPress={() => setAsking(true)} />
      )}
      <ErrorDetails message={detail} />
      <ConfirmDialog
        isOpen={isAsking}
        title="Start with an empty deck?"
        text="Your cards, reviews and lesson progress will no longer show. The damaged file stays on this device, and so do your settings and streak."
        confirmLabel="Start empty"
        onConfirm={() => dispatch(startWithEmptyDeck())}
        onClose={() => setAsking(false)}
      />
    </Message>
  );
}

/** @param {{ launch: LaunchState }} props */
export function LaunchScreen({ launch }) {
  return (
    <FullPage>
      <Headword text="ことば" />
      {launch.phase === 'copying' && (
        <Message title="Setting up the dictionary" text="After this, the app works offline.">
          <ProgressBar label="Setting up the dictionary" percent={100 * launch.progress} />
        </Message>
      )}
      {launch.phase === 'openElsewhere' && (
        <Message
          title="The app is open elsewhere"
          text="Use it in the other tab or window, or close that one to go on here."
        />
      )}
      {launch.phase === 'failed' && <Failure problem={launch.problem} detail={launch.detail} />}
    </FullPage>
  );
}
