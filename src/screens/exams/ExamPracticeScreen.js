import { useState } from 'react';
import { VoiceHelp } from '../../components/speech/VoiceHelp.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useExamPractice } from '../../context/exams/examQueries.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { typesOf } from '../../core/exams/blueprints.js';
import { isHeard, QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { Missing } from './Missing.js';
import { TypeRound } from './TypeRound.js';

/**
 * The first sets to arrive are kept, so that a visit to a word's page cannot change the round.
 * @param {Parameters<typeof useExamPractice>[0] & { onAgain: () => void, onBack: () => void }} props
 */
function Round({ onAgain, onBack, ...wanted }) {
  const drawn = useExamPractice(wanted);
  const { hasVoice } = useSpeech();
  const [sets, keep] = useState(drawn);
  if (drawn && !sets) keep(drawn);

  const frame = { title: QUESTION_TYPES[wanted.type].name, onBack };
  if (isHeard(wanted.type) && !hasVoice) {
    return (
      <Screen {...frame}>
        <Page>
          <VoiceHelp />
        </Page>
      </Screen>
    );
  }
  if (!sets) return <Missing {...frame} lacks={drawn === null ? 'papers' : undefined} />;
  return <TypeRound {...frame} track={wanted.track} sets={sets} onAgain={onAgain} />;
}

/** @param {import('../../navigations/routes.js').StackProps<'ExamPractice'>} props */
export function ExamPracticeScreen({ navigation, route: { params } }) {
  const [round, setRound] = useState(0);
  const track = TRACKS.find((name) => name === params.level);
  const type = track && typesOf(track).find((name) => name === params.type);
  if (!track || !type)
    return <Missing title="Practice" onBack={navigation.goBack} lacks="address" />;
  return (
    <Round
      key={`${track} ${type} ${round}`}
      {...{ track, type, round }}
      onAgain={() => setRound(round + 1)}
      onBack={navigation.goBack}
    />
  );
}
