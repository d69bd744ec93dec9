import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { VoiceFailure } from '../../components/tests/VoiceFailure.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { endSection, startExam } from '../../context/exams/examActions.js';
import { usePaper, useSittings } from '../../context/exams/examQueries.js';
import { notify } from '../../context/host/notices.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { isListening, PAPERS, paperTitle } from '../../core/exams/blueprints.js';
import { openSections } from '../../core/exams/sitting.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { ExamCover } from './ExamCover.js';
import { Missing } from './Missing.js';
import { RunningSection } from './RunningSection.js';

/** @typedef {import('../../navigations/routes.js').StackProps<'Exam'>} Props */

/** The id of the section that is running. It stops whenever the learner cannot see it. */
function useRunningSection() {
  const [running, setRunning] = useState(/** @type {string | null} */ (null));
  const pause = useCallback(() => setRunning(null), []);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (now) => now === 'background' && pause());
    return () => watch.remove();
  }, [pause]);
  useFocusEffect(useCallback(() => pause, [pause]));
  usePreventRemove(running !== null, pause);
  return { running, run: setRunning, pause };
}

/** @param {{ track: import('../../core/lessons/tracks.js').Track, paper: number } & Pick<Props, 'navigation'>} props */
function Paper({ track, paper, navigation }) {
  const dispatch = useAppDispatch();
  const sets = usePaper({ track, paper });
  const sittings = useSittings({ track, paper });
  const { hasVoice } = useSpeech();
  const { running, run, pause } = useRunningSection();
  const [isSilent, setSilent] = useState(false);
  const [finishedId, setFinishedId] = useState(/** @type {number | null} */ (null));
  useEffect(() => {
    if (finishedId) navigation.replace('ExamResult', { id: finishedId });
  }, [finishedId, navigation]);

  const frame = { title: paperTitle({ track, paper }), onBack: navigation.goBack };
  if (!sets || !sittings)
    return <Missing {...frame} lacks={sets === null ? 'papers' : undefined} />;
  const { open: exam } = sittings;
  const [section] = openSections(exam ?? { track, sections: {} });

  /** @param {{ usedMs: number, isTimeUp?: boolean, isLeftOut?: boolean }} ending */
  async function end(ending) {
    if (!exam || !sets) return;
    const saved = await dispatch(
      endSection({ examId: exam.id, section: section.id }, sets, ending),
    );
    pause();
    setSilent(false);
    if (saved && ending.isTimeUp) notify('Time is up. Your answers were handed in.');
    if (saved && saved.isOver) setFinishedId(exam.id);
  }
  const leaveOut = () => end({ usedMs: 0, isLeftOut: true });
  async function begin() {
    setSilent(false);
    if (await dispatch(startExam({ track, paper }))) run(section.id);
  }

  if (exam && section && running === section.id) {
    const onSilence = () => {
      pause();
      setSilent(true);
    };
    return (
      <RunningSection
        key={section.id}
        {...{ exam, section, sets, onSilence }}
        onEnd={end}
        onBack={pause}
      />
    );
  }
  if (isSilent) {
    return (
      <Screen {...frame}>
        <VoiceFailure onRetry={begin} onLeaveOut={leaveOut} />
      </Screen>
    );
  }
  const next =
    section && isListening(section) && !hasVoice ? (
      <Button label="Leave listening out" onPress={leaveOut} />
    ) : (
      section && (
        <Button
          label={section.usedMs ? 'Continue the section' : 'Start the section'}
          onPress={begin}
        />
      )
    );
  return (
    <Screen {...frame} footer={next}>
      <ExamCover track={track} {...sittings} />
    </Screen>
  );
}

/** @param {Props} props */
export function ExamScreen({ navigation, route: { params } }) {
  const track = TRACKS.find((name) => name === params.level);
  return track && PAPERS.includes(params.paper) ? (
    <Paper
      key={`${track}/${params.paper}`}
      track={track}
      paper={params.paper}
      navigation={navigation}
    />
  ) : (
    <Missing title="Exam" onBack={navigation.goBack} lacks="address" />
  );
}
