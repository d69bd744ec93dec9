import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { HeaderButton } from '../../components/ui/HeaderButton.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Headword } from '../../components/japanese/Headword.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { StudyPlanFields } from '../../components/lessons/StudyPlanFields.js';
import { useStorageState } from '../../context/backup/useLastingStorage.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { WARNINGS } from './StorageNotice.js';

const PROMISE =
  'Learn words in short lessons, then review each one just before you would forget it.';

export function Welcome() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isLow } = useTheme();
  const isPrivate = useStorageState().risk === 'privateWindow';
  const settings = useSettings();
  /** Each answer is saved at once, since the tabs lead away from here. @param {(stored: typeof settings) => Partial<typeof settings>} change */
  const answer = (change) =>
    dispatch(changeSettings((stored) => ({ ...change(stored), isSettingUp: true })));
  return (
    <Screen
      title="Welcome"
      action={
        <HeaderButton
          label="Find my level"
          onPress={() => navigation.dispatch(StackActions.push('Placement'))}
        />
      }
      footer={
        <Button
          label="Start learning"
          onPress={() => dispatch(changeSettings({ isSettingUp: false }))}
        />
      }
    >
      <Page contentContainerStyle={[styles.page, isLow && styles.lowPage]}>
        {isLow || isPrivate ? (
          <AppText color="muted">{isPrivate ? WARNINGS.privateWindow : PROMISE}</AppText>
        ) : (
          <View style={styles.greeting}>
            <Headword text="ようこそ" />
            <Message title="A few words every day" text={PROMISE} />
          </View>
        )}
        <SettingRow
          stacked
          label="Can you read hiragana and katakana?"
          hint={settings.readsKana ? undefined : 'Your first lessons will teach them.'}
        >
          <Choice
            label="Can you read hiragana and katakana?"
            options={['Yes', 'Not yet']}
            value={settings.readsKana ? 'Yes' : 'Not yet'}
            onChange={(choice) =>
              answer(() =>
                choice === 'Yes' ? { readsKana: true } : { readsKana: false, showRomaji: true },
              )
            }
          />
        </SettingRow>
        <StudyPlanFields plan={settings} onChange={answer} />
        <Button
          kind="plain"
          label="Restore a backup"
          onPress={() => navigation.dispatch(StackActions.push('Backup'))}
        />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.xs },
  lowPage: { gap: SPACE.lg },
  greeting: { paddingTop: SPACE.sm },
});
