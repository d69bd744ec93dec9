import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { isSpokenOnly } from '../../core/tests/question.js';
import { Headword } from '../japanese/Headword.js';
import { Picture } from '../japanese/Picture.js';
import { Sentence } from '../japanese/Sentence.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

const PICTURE_SIZE = 112;
/** English any longer is a sentence, and too much for the largest type. */
const LONGEST_TITLE = 40;

/** @param {string} english @param {boolean} isBesideJapanese @param {boolean} [isTight] */
function englishVariant(english, isBesideJapanese, isTight) {
  if (isBesideJapanese) return isTight ? 'small' : 'lead';
  if (isTight) return 'body';
  return english.length > LONGEST_TITLE ? 'heading' : 'title';
}

/** On a phone's side the prompt has half the width, too little for practice squares. @param {{ text: string }} props */
const Word = ({ text }) =>
  useTheme().isShort ? (
    <AppText variant="longHeadword" centered>
      {text}
    </AppText>
  ) : (
    <Headword text={text} />
  );

/** @param {{ text: string, onSilence?: () => void }} props */
function Listen({ text, onSilence }) {
  const { say } = useSpeech();
  const wasHeard = useRef(false);
  async function play() {
    if (await say(text, wasHeard.current ? undefined : onSilence)) wasHeard.current = true;
  }
  const playAtOnce = useEffectEvent(play);
  useEffect(() => void playAtOnce(), [text]);
  return (
    <Button
      kind="secondary"
      icon={Volume2}
      label="Play again"
      onPress={play}
      style={styles.listen}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../../core/tests/question.js').Prompt} props.prompt
 * @param {boolean} [props.isTight] In smaller type.
 * @param {() => void} [props.onSilence] Called if it is only spoken, and could not be heard.
 */
export function PromptView({ prompt, isTight, onSilence }) {
  const { picture, word, reading, lines, english, note, speech } = prompt;
  if (speech && isSpokenOnly(prompt)) return <Listen text={speech} onSilence={onSilence} />;
  return (
    <>
      {picture && <Picture svg={picture} label="The picture" size={PICTURE_SIZE} />}
      {word && <Word text={word} />}
      {(reading || lines || speech) && (
        <View style={[styles.spoken, speech && reading && styles.centeredOnText]}>
          <View style={styles.japanese}>
            {reading && (
              <AppText variant="sentence" centered>
                {reading}
              </AppText>
            )}
            {lines?.map((segments, index) => (
              <Sentence key={index} segments={segments} variant={isTight ? 'inline' : 'sentence'} />
            ))}
          </View>
          {speech && <SpeakerButton text={speech} label="Speak it" />}
        </View>
      )}
      {english && (
        <AppText variant={englishVariant(english, Boolean(word || lines), isTight)} centered>
          {english}
        </AppText>
      )}
      {note && (
        <AppText variant="small" color="muted" centered>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listen: { alignSelf: 'center', paddingVertical: SPACE.lg, paddingHorizontal: SPACE.xl },
  spoken: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  centeredOnText: { paddingLeft: TOUCH_TARGET },
  japanese: { flexShrink: 1, gap: SPACE.xs },
});
