import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import Play from 'lucide-react-native/icons/play';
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
import { isWritten, NEW_ATTEMPT, tryStroke } from '../../core/writing/attempt.js';
import { feedbackOn } from '../../core/writing/feedback.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { KanaNotes } from '../kana/KanaNotes.js';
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
 * @import { Model } from '../../core/writing/gradeStroke.js'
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

/** @param {Props & { characters: Model[] }} props */
function Practice({ exercise, characters, nextLabel, onNext, onBack }) {
  const { target, cue, kana, isFirstTime } = exercise;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors, isShort, textScale } = useTheme();
  const { writingGuide } = useSettings();
  const [{ at, earlier, attempt }, setProgress] = useState(START);
  const [isShowing, setShowing] = useState(false);
  const model = characters[at];
  const total = sumBy(characters, 'strokes.length');
  const isDone = isWritten(attempt, model);

  // On iOS a stroke from the left would otherwise swipe the screen away.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  /** @param {Stroke} points */
  function draw(points) {
    setShowing(false);
    const next = tryStroke(attempt, points, model);
    if (next === attempt) return;
    if (!isWritten(next, model)) return setProgress({ at, earlier, attempt: next });
    const correctStrokes = earlier + next.correctStrokes;
    if (at + 1 < characters.length) {
      return setProgress({ at: at + 1, earlier: correctStrokes, attempt: NEW_ATTEMPT });
    }
    setProgress({ at, earlier, attempt: { ...next, correctStrokes } });
    dispatch(recordWriting({ target, correctStrokes, totalStrokes: total }));
  }

  function startAgain() {
    setShowing(false);
    setProgress(START);
  }

  const feedback = feedbackOn(attempt, total, sumBy(characters.slice(0, at), 'strokes.length'));
  // Nobody is asked to recall a shape that print has never shown them.
  const hasGuide = writingGuide || (isFirstTime && handwritingNote(target) !== null);
  const isUntouched = at === 0 && attempt === NEW_ATTEMPT;

  const prompt = (
    <View style={styles.row}>
      {(hasGuide || isDone || attempt.other) && (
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
    <View style={{ minHeight: 2 * TYPE.small.lineHeight * Math.min(textScale, MAX_SCALE) }}>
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
      {attempt === NEW_ATTEMPT && (
        <AppText variant="small" color="muted" centered maxScale={MAX_SCALE}>
          {at > 0 ? 'The second kana follows.' : 'The play button shows the order.'}
        </AppText>
      )}
    </View>
  );
  const notes = kana && hasGuide && <KanaNotes kana={kana} maxScale={MAX_SCALE} />;
  const tool = [styles.tool, { backgroundColor: colors.surface, borderColor: colors.outline }];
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
          {isShort && notes}
          {isShort && status}
          <View style={styles.row}>
            <IconButton
              label="Start again"
              icon={RotateCcw}
              disabled={isUntouched}
              onPress={startAgain}
              style={tool}
            />
            <IconButton
              label="Show the order"
              icon={Play}
              onPress={() => setShowing(!isShowing)}
              style={tool}
            />
            {attempt.other ? (
              <Button label="Try again" onPress={startAgain} style={styles.fill} />
            ) : (
              <Button
                kind={isDone ? 'primary' : 'secondary'}
                label={isDone ? nextLabel : 'Skip'}
                onPress={onNext}
                style={styles.fill}
              />
            )}
          </View>
        </>
      }
    >
      <View style={styles.body}>
        {!isShort && prompt}
        {!isShort && notes}
        <WritingPad
          strokes={model.strokes}
          attempt={attempt}
          hasGuide={hasGuide || attempt.other !== null}
          hasNumbers={kana !== null}
          showing={isShowing ? { onEnd: () => setShowing(false) } : null}
          onStroke={draw}
        />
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
  tool: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
