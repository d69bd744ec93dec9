import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useRef, useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { beginTest, discardTest } from '../../context/tests/mockTestActions.js';
import { useAttempts } from '../../context/tests/testQueries.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { PASS_PERCENT, QUESTION_COUNTS, SECONDS_A_QUESTION } from '../../core/tests/mockTest.js';
import { PastAttempts } from './PastAttempts.js';

/** @param {import('../../navigations/routes.js').StackProps<'Tests'>} props */
export function TestSetupScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const { targetLevel } = useSettings();
  const track = TRACKS.find((name) => name === route.params?.level) ?? targetLevel;
  const { hasVoice } = useSpeech();
  const attempts = useAttempts(track);
  const [count, setCount] = useState(QUESTION_COUNTS[0]);
  const [isTimed, setTimed] = useState(false);
  const isBeginning = useRef(false);

  async function begin() {
    if (isBeginning.current) return;
    isBeginning.current = true;
    const id = await dispatch(beginTest({ track, count, isTimed }));
    isBeginning.current = false;
    if (!id) return;
    if (navigation.isFocused()) navigation.navigate('Test', { id });
    else dispatch(discardTest(id));
  }

  return (
    <Screen
      title="Mock test"
      onBack={navigation.goBack}
      footer={<Button label="Start the test" onPress={begin} />}
    >
      <Page>
        <Button
          kind="secondary"
          icon={GraduationCap}
          label="Full exams, and practice by type"
          onPress={() => navigation.navigate('Exams', { level: track })}
        />
        <SettingRow label="Level" stacked>
          <Choice
            label="Level"
            options={TRACKS}
            value={track}
            onChange={(level) => navigation.setParams({ level })}
          />
          <AppText variant="small" color="muted">
            {track === 'JFT'
              ? 'An unofficial test in four sections: vocabulary, conversation, listening and reading.'
              : 'Vocabulary: meanings, readings of kanji, and words for meanings.'}{' '}
            {track === 'JFT' && !hasVoice
              ? 'This device has no Japanese voice, so listening will be left out, and there will be no pass or fail.'
              : `The pass mark is ${PASS_PERCENT}%.`}
          </AppText>
        </SettingRow>
        <SettingRow label="Questions" stacked>
          <Choice
            label="Questions"
            options={QUESTION_COUNTS.map(String)}
            value={String(count)}
            onChange={(chosen) => setCount(Number(chosen))}
          />
        </SettingRow>
        <SettingRow label="Timer" hint={`${SECONDS_A_QUESTION} seconds a question`}>
          <Toggle label="Timer" isOn={isTimed} onChange={setTimed} />
        </SettingRow>
        {attempts && (
          <PastAttempts
            track={track}
            attempts={attempts}
            onOpen={(id) => navigation.navigate('Result', { id })}
          />
        )}
      </Page>
    </Screen>
  );
}
