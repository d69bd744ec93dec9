import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnwardRow } from '../../components/kanji/LinkRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Page } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { discardExam } from '../../context/exams/examActions.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { BLUEPRINTS, isListening, minutesOf } from '../../core/exams/blueprints.js';
import { summaryText } from '../../core/exams/result.js';
import { openSections } from '../../core/exams/sitting.js';
import { SectionList } from './SectionList.js';

/** @import { Track } from '../../core/lessons/tracks.js' */

/** @param {Track} track @param {boolean} isNextHeard */
function rulesOf(track, isNextHeard) {
  const { plays, hasOneClock } = BLUEPRINTS[track];
  if (isNextHeard) {
    const times = plays === 1 ? 'once' : 'at most twice';
    return `Turn the sound on. Each recording plays ${times}, and you cannot go back to it. The low voice is the man, and the high one the woman.`;
  }
  const clock = hasOneClock
    ? `The sections share ${minutesOf(track)} minutes.`
    : 'Each section has its own clock.';
  return `This paper is unofficial. ${clock} You can rest between sections, and every answer is saved as you go.`;
}

/**
 * What stands before and between a paper's sections.
 * @param {{ track: Track } & NonNullable<ReturnType<typeof import('../../context/exams/examQueries.js').useSittings>>} props
 */
export function ExamCover({ track, open, finished }) {
  const dispatch = useAppDispatch();
  const navigation =
    /** @type {import('../../navigations/routes.js').StackProps<'Exam'>['navigation']} */ (
      useNavigation()
    );
  const { hasVoice } = useSpeech();
  const [isDiscarding, setDiscarding] = useState(false);
  const exam = open ?? { track, sections: {} };
  const ahead = openSections(exam);
  const isNextHeard = ahead.slice(0, 1).some(isListening);
  return (
    <Page>
      <SectionList exam={exam} />
      {(hasVoice || !isNextHeard) && <AppText>{rulesOf(track, isNextHeard)}</AppText>}
      {!hasVoice && ahead.some(isListening) && (
        <View>
          <AppText>
            This device has no Japanese voice. Without one, listening is left out of the result.
          </AppText>
          <Button
            kind="plain"
            label="How to get a voice"
            onPress={() => navigation.navigate('Voice')}
          />
        </View>
      )}
      {finished.length > 0 && !open && (
        <Section title="Your results">
          {finished.map((result) => (
            <OnwardRow
              key={result.id}
              onPress={() => navigation.navigate('ExamResult', { id: result.id })}
            >
              <AppText style={styles.fill}>{summaryText(result)}</AppText>
            </OnwardRow>
          ))}
        </Section>
      )}
      {open && (
        <>
          <Button kind="plain" label="Discard this sitting" onPress={() => setDiscarding(true)} />
          <ConfirmDialog
            isOpen={isDiscarding}
            title="Discard this sitting?"
            text="Its answers will be deleted, and the paper will start from the beginning."
            confirmLabel="Discard"
            onConfirm={() => dispatch(discardExam(open.id))}
            onClose={() => setDiscarding(false)}
          />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
