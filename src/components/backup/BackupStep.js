import { backupMoved } from '../../context/backup/backupSlice.js';
import { dismissBackup } from '../../context/backup/openBackup.js';
import { restoreBackup } from '../../context/backup/restoreActions.js';
import { confirmBackup } from '../../context/backup/saveBackup.js';
import { useAppDispatch, useAppSelector } from '../../context/store/storeHooks.js';
import { dateAndTime, earlierData } from '../../core/backup/wording.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Panel } from '../ui/Panel.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { HoldingsTable } from './HoldingsTable.js';

/**
 * @import { Offer } from '../../context/backup/backupSlice.js'
 * @typedef {{ holdings: Offer['holdings'], replaced?: import('../../context/launch/learnerPlaces.js').Replaced }} StoredData
 */

const DOING = { saving: 'Saving the backup', reading: 'Checking the backup' };

const NO_SETTINGS = 'This backup has no settings or streak, so yours stay.';

/** @param {Offer} offer @param {StoredData | undefined} stored */
function consequence({ settings }, stored) {
  if (!stored) {
    const brings = settings ? 'It brings its settings and streak too.' : NO_SETTINGS;
    return `${brings} The damaged file stays on this device.`;
  }
  return settings
    ? 'It replaces your progress, settings and streak here. You can bring them back afterwards.'
    : `${NO_SETTINGS} It replaces your progress here. You can bring that back afterwards.`;
}

/** @param {{ offer: Offer, stored?: StoredData }} props */
function Question({ offer, stored }) {
  const dispatch = useAppDispatch();
  return (
    <Panel>
      <AppText role="heading" aria-level={2} aria-live="polite" variant="heading">
        Restore this backup?
      </AppText>
      <AppText color="muted">Saved {dateAndTime(offer.savedAt)}</AppText>
      <HoldingsTable backup={offer.holdings} current={stored?.holdings} />
      <AppText variant="small">{consequence(offer, stored)}</AppText>
      {stored?.replaced && (
        <AppText variant="small" color="vermilion" bold>
          This deletes {earlierData(stored.replaced)}, for good.
        </AppText>
      )}
      <Button label="Restore" onPress={() => dispatch(restoreBackup())} />
      <Button kind="secondary" label="Cancel" onPress={() => dispatch(dismissBackup())} />
    </Panel>
  );
}

/** @param {{ savedAt: number }} props */
function DownloadQuestion({ savedAt }) {
  const dispatch = useAppDispatch();
  return (
    <Panel>
      <AppText role="heading" aria-level={2} aria-live="polite" variant="heading">
        Was the backup saved?
      </AppText>
      <AppText variant="small" color="muted">
        The browser does not tell the app. Look for the file among your downloads.
      </AppText>
      <ButtonRow>
        <Button
          kind="secondary"
          label="No"
          onPress={() => dispatch(backupMoved({ step: 'idle' }))}
        />
        <Button label="Yes, I have it" onPress={() => dispatch(confirmBackup(savedAt))} />
      </ButtonRow>
    </Panel>
  );
}

/**
 * Where a save or a restore has got to, if one has begun.
 * @param {{ stored?: StoredData }} props Left out where the learner's file cannot be read.
 */
export function BackupStep({ stored }) {
  const backup = useAppSelector((state) => state.backup);
  if (backup.step === 'idle') return null;
  if (backup.step === 'asking') return <Question offer={backup.offer} stored={stored} />;
  if (backup.step === 'downloaded') return <DownloadQuestion savedAt={backup.savedAt} />;
  if (backup.step === 'refused') {
    return (
      <Panel role="alert">
        <AppText bold color="vermilion">
          Couldn’t restore {backup.fileName}
        </AppText>
        <AppText>{backup.reason} Nothing has been changed.</AppText>
      </Panel>
    );
  }
  return (
    <Panel>
      <AppText role="status">{DOING[backup.step]}…</AppText>
      <ProgressBar label={DOING[backup.step]} percent={100 * backup.progress} />
    </Panel>
  );
}
