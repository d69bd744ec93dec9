import capitalize from 'lodash/capitalize.js';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Stepper } from '../../components/ui/Stepper.js';
import { StudyPlanFields } from '../../components/lessons/StudyPlanFields.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { showsFuriganaOnFront, SPEECH_RATE, THEMES } from '../../core/settings.js';
import { ReminderFields } from './ReminderFields.js';
import { ResetProgress } from './ResetProgress.js';
import { SchedulerFields } from './SchedulerFields.js';
import { SettingSwitch } from './SettingSwitch.js';

const SPEECH_SAMPLE = 'こんにちは。日本語を勉強しましょう。';

/** @param {import('../../navigations/routes.js').StackProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const { hasVoice, say } = useSpeech();

  /** @param {Parameters<typeof changeSettings>[0]} preferences */
  const change = (preferences) => dispatch(changeSettings(preferences));

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Page>
        <Section title="Study">
          <StudyPlanFields plan={settings} onChange={change} />
          <Button kind="secondary" label="Exam date" onPress={() => navigation.navigate('Plan')} />
        </Section>
        <Section title="More ways to be asked">
          <AppText variant="small" color="muted">
            Each is a card of its own. It begins once you have remembered the first for a few days,
            and counts as a new card.
          </AppText>
          <SettingSwitch
            field="asksRecall"
            label="Recall"
            hint="Say or type the Japanese from its meaning."
          />
          <SettingSwitch
            field="asksListen"
            label="Listen"
            hint={
              hasVoice ? 'Hear it, and recall its meaning.' : 'These wait for a Japanese voice.'
            }
          />
          <SettingSwitch field="asksWrite" label="Write" hint="Draw a kanji from its keyword." />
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
          <SettingSwitch field="showRomaji" label="Show romaji" hint="taberu beside たべる" />
          <SettingSwitch
            field="showsPitch"
            label="Show pitch accent"
            hint="A line over the kana that are said high. Tap a reading to learn more."
          />
          <SettingSwitch
            field="furiganaOnFront"
            label="Furigana on a card’s front"
            hint="Over kanji that you have not studied yet."
            isOn={showsFuriganaOnFront(settings)}
          />
          <SettingSwitch
            field="pictureOnFront"
            label="Picture on a card’s front"
            hint="It gives the meaning away."
          />
        </Section>
        <Section title="Speech">
          <SettingSwitch
            field="speaksByItself"
            label="Speak by itself"
            hint="When a card is shown, or a lesson’s page is turned."
          />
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
          {!hasVoice && (
            <Button
              kind="plain"
              label="How to install a voice"
              onPress={() => navigation.navigate('Voice')}
            />
          )}
        </Section>
        <Section title="Scheduling">
          <SchedulerFields />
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
