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

/**
 * Shows only in a browser that may erase the learner's progress, and while no backup is recent.
 * @param {{ onHowToInstall: () => void }} props
 */
export function StorageNotice({ onHowToInstall }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { lastBackupAt } = useSettings();
  const { now } = useQueueCounts();
  const storage = useStorageState();
  const isBusy = useAppSelector(({ backup }) => !isFree(backup));
  const isSaving = useAppSelector(({ backup }) => backup.step === 'saving');
  if (!useIsProgressAtRisk() || !needsBackup(lastBackupAt, now)) return null;
  if (isBusy) return isSaving ? <BackupStep /> : null;
  return (
    <View style={[styles.notice, { backgroundColor: colors.sunken }]}>
      <AppText variant="small" color="muted" centered>
        This browser may erase your progress.
        {lastBackupAt !== null && ` Your last backup is from ${shortDate(dayOf(lastBackupAt))}.`}
      </AppText>
      <View style={styles.actions}>
        <Button kind="plain" label="Save a backup" onPress={() => dispatch(saveBackup())} />
        {storage.install !== 'done' && (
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
