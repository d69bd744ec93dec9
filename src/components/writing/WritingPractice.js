import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { RADIUS, SPACE, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { recordWriting } from '../../context/writing/writingActions.js';
import { handwritingNote } from '../../core/kana/kana.js';
import { NEW_ATTEMPT, tryStroke } from '../../core/writing/attempt.js';
import { feedbackOn } from '../../core/writing/feedback.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { KanaPage } from '../kana/KanaPage.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { Message } from '../ui/Message.js';
import { Page, Screen } from '../ui/Screen.js';
import { Toggle } from '../ui/Toggle.js';
import { WritingPad } from './WritingPad.js';

/**
 * @import { Stroke } from '../../core/writing/geometry.js'
 *
 * @typedef {object} Props
 * @property {import('../../context/writing/writingReads.js').Exercise} exercise
 * @property {string} nextLabel
 * @property {() => void} onNext
 * @property {() => void} onBack
 */

const TITLE = 'Writing practice';
/** The square must keep its room, since the page cannot scroll. */
const MAX_SCALE = 1.3;
/** きゃ is drawn one character at a time, so `earlier` counts the right strokes of those before. */
const START = { at: 0, earlier: 0, attempt: NEW_ATTEMPT };

/** @param {Props & { characters: Stroke[][] }} props */
function Practice({ exercise, characters, nextLabel, onNext, onBack }) {
  const { target, cue, kana, isFirstTime } = exercise;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors, isShort, textScale } = useTheme();
  const { writingGuide } = useSettings();
  const [{ at, earlier, attempt }, setProgress] = useState(START);
  const strokes = characters[at];
  const total = characters.flat().length;
  const isDone = attempt.index === strokes.length;

  // On iOS a stroke from the left would otherwise swipe the screen away.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  /** @param {Stroke} points */
  function draw(points) {
    const next = tryStroke(attempt, points, strokes);
    if (next === attempt) return;
    if (next.index < strokes.length) return setProgress({ at, earlier, attempt: next });
    const correctStrokes = earlier + next.correctStrokes;
    if (at + 1 < characters.length) {
      return setProgress({ at: at + 1, earlier: correctStrokes, attempt: NEW_ATTEMPT });
    }
    setProgress({ at, earlier, attempt: { ...next, correctStrokes } });
    dispatch(recordWriting({ target, correctStrokes, totalStrokes: total }));
  }

  const before = characters.slice(0, at).flat().length;
  const feedback = feedbackOn({ ...attempt, index: before + attempt.index }, total);
  const shapeNote = handwritingNote(target);
  // Nobody is asked to recall a shape that print has never shown them.
  const hasGuide = writingGuide || (isFirstTime && shapeNote !== null);
  const isUntouched = at === 0 && attempt === NEW_ATTEMPT;

  const prompt = (
    <View style={styles.row}>
      {(hasGuide || isDone) && (
        <AppText variant="listWord" maxScale={MAX_SCALE}>
          {target}
        </AppText>
      )}
      <AppText numberOfLines={2} maxScale={MAX_SCALE} style={styles.fill}>
        {kana && !hasGuide ? `${cue}, in ${kana.script}` : cue}
      </AppText>
      {kana && <SpeakerButton text={kana.spoken} label="Speak the kana" />}
    </View>
  );
  const status = (
    <View style={{ minHeight: 3 * TYPE.small.lineHeight * Math.min(textScale, MAX_SCALE) }}>
      <AppText
        aria-live="polite"
        variant="small"
        bold
        centered
        color={feedback.tone}
        maxScale={MAX_SCALE}
      >
        {feedback.text}
      </AppText>
      <AppText variant="small" color="muted" centered maxScale={MAX_SCALE}>
        {isUntouched && hasGuide && (shapeNote ?? (kana?.example && kana.notes[0]))}
        {at > 0 && attempt === NEW_ATTEMPT && 'The second kana follows, in a square of its own.'}
      </AppText>
    </View>
  );
  return (
    <Screen
      title={TITLE}
      onBack={onBack}
      action={
        <View style={[styles.row, styles.guide]}>
          <AppText variant="small" color="muted" maxScale={MAX_SCALE}>
            Guide
          </AppText>
          <Toggle
            label="Guide"
            isOn={writingGuide}
            onChange={(isOn) => dispatch(changeSettings({ writingGuide: isOn }))}
          />
        </View>
      }
      footer={
        <>
          {isShort && prompt}
          {isShort && status}
          <View style={styles.row}>
            <IconButton
              label="Start again"
              icon={RotateCcw}
              disabled={isUntouched}
              onPress={() => setProgress(START)}
              style={[
                styles.again,
                { backgroundColor: colors.surface, borderColor: colors.outline },
              ]}
            />
            <Button
              kind={isDone ? 'primary' : 'secondary'}
              label={isDone ? nextLabel : 'Skip'}
              onPress={onNext}
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      <View style={styles.body}>
        {!isShort && prompt}
        <WritingPad strokes={strokes} attempt={attempt} hasGuide={hasGuide} onStroke={draw} />
        {!isShort && status}
      </View>
    </Screen>
  );
}

/** A whole screen for writing one kana or kanji. A new `key` starts another. @param {Props} props */
export function WritingPractice(props) {
  const { exercise, nextLabel, onNext, onBack } = props;
  const { kana, characters } = exercise;
  const { hasVoice, say } = useSpeech();
  const speak = useEffectEvent(() => kana && hasVoice && say(kana.spoken));
  useEffect(() => void speak(), []);

  if (characters) return <Practice {...props} characters={characters} />;
  return (
    <Screen title={TITLE} onBack={onBack} footer={<Button label={nextLabel} onPress={onNext} />}>
      <Page>
        {kana ? (
          <KanaPage kana={kana} />
        ) : (
          <>
            <Message title="There are no strokes for this character" />
            <StarterNotice lacks="Stroke order" />
          </>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  guide: { paddingRight: SPACE.md },
  fill: { flex: 1 },
  again: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.xl,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
