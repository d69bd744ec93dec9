import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect } from 'react';
import { BackupStep } from '../../components/backup/BackupStep.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useStoredData } from '../../context/backup/backupQueries.js';
import { isFree } from '../../context/backup/backupSlice.js';
import { dismissBackup, openBackup } from '../../context/backup/openBackup.js';
import { saveBackup } from '../../context/backup/saveBackup.js';
import { useAppDispatch, useAppSelector, useSettings } from '../../context/store/storeHooks.js';
import { cardsAndReviews, dateAndTime } from '../../core/backup/wording.js';
import { InstallSection } from './InstallSection.js';
import { ReplacedSection } from './ReplacedSection.js';

/** @param {import('../../navigations/routes.js').StackProps<'Backup'>} props */
export function BackupScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { lastBackupAt } = useSettings();
  const stored = useStoredData(undefined);
  const step = useAppSelector(({ backup }) => backup.step);
  const canBegin = useAppSelector(({ backup }) => isFree(backup));
  const lacksSettings = useAppSelector(({ settings }) => settings.source === 'unreadable');
  useEffect(() => () => void dispatch(dismissBackup()), [dispatch]);

  const actions = (
    <>
      <Button icon={Download} label="Save a backup" onPress={() => dispatch(saveBackup())} />
      <Button
        kind="secondary"
        icon={FolderOpen}
        label="Restore a backup"
        onPress={() => dispatch(openBackup())}
      />
    </>
  );
  return (
    <Screen title="Backup and restore" onBack={navigation.goBack} footer={canBegin && actions}>
      {/* Each step is at the top, and a new page starts there. */}
      <Page key={step}>
        {stored && <BackupStep stored={stored} />}
        {stored && canBegin && (
          <>
            <Panel>
              <AppText role="heading" aria-level={2} variant="heading">
                {lastBackupAt === null
                  ? 'No backup yet'
                  : `Last backup: ${dateAndTime(lastBackupAt)}`}
              </AppText>
              <AppText color="muted">
                You have {cardsAndReviews(stored.holdings)}.{' '}
                {lacksSettings
                  ? 'Your settings and streak could not be read, so a backup may hold only your cards and progress.'
                  : 'A backup is one file with all your progress and settings, and opens in this app on any phone or browser.'}
              </AppText>
            </Panel>
            {stored.replaced && (
              <ReplacedSection replaced={stored.replaced} sharesSettings={stored.sharesSettings} />
            )}
            <InstallSection />
          </>
        )}
      </Page>
    </Screen>
  );
}
