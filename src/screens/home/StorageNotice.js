import { StyleSheet, View } from 'react-native';
import { BackupStep } from '../../components/backup/BackupStep.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { isFree } from '../../context/backup/backupSlice.js';
import { saveBackup } from '../../context/backup/saveBackup.js';
import {
  install,
  useIsProgressAtRisk,
  useStorageState,
} from '../../context/backup/useLastingStorage.js';
import {
  useAppDispatch,
  useAppSelector,
  useQueueCounts,
  useSettings,
} from '../../context/store/storeHooks.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { needsBackup } from '../../core/backup/storageRisk.js';
import { dayOf } from '../../core/days.js';
import { shortDate } from '../../core/text/wording.js';

export const WARNINGS = {
  eviction: 'This browser may erase your progress.',
  privateWindow:
    'This is a private window, where the browser lets the app keep no files. Everything works, but your cards go when the page is closed or reloaded.',
  cloudQuota: 'Your progress has outgrown Android’s own backup, which stops at 25 MB.',
};

/**
 * Shows where the learner's progress could be lost, while no backup is recent. In a private window it
 * is sure to be, so there it always shows.
 * @param {{ onHowToInstall: () => void }} props
 */
export function StorageNotice({ onHowToInstall }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { lastBackupAt } = useSettings();
  const { now } = useQueueCounts();
  const storage = useStorageState();
  const isBusy = useAppSelector(({ backup }) => !isFree(backup));
  const isSaving = useAppSelector(({ backup }) => ['saving', 'downloaded'].includes(backup.step));
  const isAtRisk = useIsProgressAtRisk();
  const isShown = storage.risk === 'privateWindow' || (isAtRisk && needsBackup(lastBackupAt, now));
  if (!storage.risk || !isShown) return null;
  if (isSaving) return <BackupStep />;
  if (isBusy) return null;
  return (
    <View style={[styles.notice, { backgroundColor: colors.sunken }]}>
      <AppText variant="small" color="muted" centered>
        {WARNINGS[storage.risk]}
        {lastBackupAt !== null && ` Your last backup is from ${shortDate(dayOf(lastBackupAt))}.`}
      </AppText>
      <View style={styles.actions}>
        <Button kind="plain" label="Save a backup" onPress={() => dispatch(saveBackup())} />
        {storage.risk === 'eviction' && storage.install !== 'done' && (
          <Button
            kind="plain"
            label="Install the app"
            onPress={storage.install === 'offered' ? install : onHowToInstall}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
  actions: {
    marginTop: -SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
