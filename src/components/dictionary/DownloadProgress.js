import { retryDownload } from '../../context/launch/downloadActions.js';
import { useAppDispatch, useAppSelector } from '../../context/store/storeHooks.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ProgressBar } from '../ui/ProgressBar.js';

const TROUBLES = {
  offline: 'You are offline. The download goes on once you are back.',
  cut: 'The connection to the site was lost. Trying again…',
  stalled: 'The download has stalled: nothing is arriving. Trying again…',
  refused: 'The site is not serving the files just now. Trying again…',
  wrongFile:
    'The wrong file arrived. The site may be in the middle of an update, or this network may want you to sign in. Trying again…',
  noRoom: 'This device has no room for it. It needs about 100 MB of free space.',
  unreadable: 'It arrived, but could not be opened.',
};

/**
 * How far a download has come, and what holds it up.
 * @param {{ label: string }} props
 */
export function DownloadProgress({ label }) {
  const dispatch = useAppDispatch();
  const { progress, trouble } = useAppSelector((state) => state.download);
  return (
    <>
      <ProgressBar label={label} percent={100 * progress} />
      {trouble && (
        <>
          <AppText variant="small" aria-live="polite">
            {TROUBLES[trouble]}
          </AppText>
          <Button kind="secondary" label="Try again" onPress={() => dispatch(retryDownload())} />
        </>
      )}
    </>
  );
}
