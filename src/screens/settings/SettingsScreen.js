import capitalize from 'lodash/capitalize.js';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Stepper } from '../../components/ui/Stepper.js';
import { StudyPlanFields } from '../../components/lessons/StudyPlanFields.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPEECH_RATE, THEMES } from '../../core/settings.js';
import { ReminderFields } from './ReminderFields.js';
import { ResetProgress } from './ResetProgress.js';

const SPEECH_SAMPLE = 'こんにちは。日本語を勉強しましょう。';

/** @param {import('../../navigations/routes.js').StackProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const { say } = useSpeech();

  /** @param {Parameters<typeof changeSettings>[0]} preferences */
  const change = (preferences) => dispatch(changeSettings(preferences));

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Page>
        <Section title="Study">
          <StudyPlanFields plan={settings} onChange={change} />
        </Section>
        <Section title="Reminder">
          <ReminderFields />
        </Section>
        <Section title="Display">
          <SettingRow stacked label="Theme">
            <Choice
              label="Theme"
              options={THEMES}
              nameOf={capitalize}
              value={settings.theme}
              onChange={(theme) => change({ theme })}
            />
          </SettingRow>
          <SettingRow label="Show romaji" hint="taberu beside たべる">
            <Toggle
              label="Show romaji"
              isOn={settings.showRomaji}
              onChange={(showRomaji) => change({ showRomaji })}
            />
          </SettingRow>
          <SettingRow label="Picture on a card’s front" hint="It gives the meaning away.">
            <Toggle
              label="Picture on a card’s front"
              isOn={settings.pictureOnFront}
              onChange={(pictureOnFront) => change({ pictureOnFront })}
            />
          </SettingRow>
        </Section>
        <Section title="Speech">
          <SettingRow label="Speech rate">
            <Stepper
              label="Speech rate"
              value={settings.speechRate}
              range={SPEECH_RATE}
              format={(rate) => `${rate.toFixed(1)}×`}
              onChange={(step) => change(({ speechRate }) => ({ speechRate: step(speechRate) }))}
            />
          </SettingRow>
          <Button
            kind="secondary"
            icon={Volume2}
            label="Play a sample"
            onPress={() => say(SPEECH_SAMPLE)}
          />
        </Section>
        <Section title="App">
          <Button
            kind="secondary"
            label="Backup and restore"
            onPress={() => navigation.navigate('Backup')}
          />
          <Button
            kind="secondary"
            label="About and credits"
            onPress={() => navigation.navigate('About')}
          />
          <ResetProgress />
        </Section>
      </Page>
    </Screen>
  );
}
