import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { WritingPad } from '../../components/writing/WritingPad.js';
import { SPACE } from '../../context/theme/theme.js';
import { useExercise } from '../../context/writing/writingQueries.js';
import { leadWordOf, meaningOf } from '../../core/review/cardContent.js';
import { NEW_ATTEMPT, tryStroke } from '../../core/writing/attempt.js';
import { feedbackOn } from '../../core/writing/feedback.js';

/** The square must keep its room, since the page cannot scroll. */
const MAX_SCALE = 1.3;

/** @param {{ model: import('../../core/writing/gradeStroke.js').Model }} props */
function Pad({ model }) {
  const [attempt, setAttempt] = useState(NEW_ATTEMPT);
  const { text, tone } = feedbackOn(attempt, model.strokes.length);
  return (
    <>
      <WritingPad
        strokes={model.strokes}
        attempt={attempt}
        hasGuide={false}
        // After a look-alike, the next stroke begins a new try.
        onStroke={(points) =>
          setAttempt(tryStroke(attempt.other ? NEW_ATTEMPT : attempt, points, model))
        }
      />
      <AppText
        aria-live="polite"
        variant="small"
        bold
        centered
        color={tone}
        maxScale={MAX_SCALE}
        numberOfLines={2}
      >
        {text}
      </AppText>
    </>
  );
}

/** A kanji's keyword, a word with a hole for it, and a square to write in. @param {import('../../context/review/reviewSlice.js').ShownCard} shown */
export function WriteFront(shown) {
  const { card, subject } = shown;
  const exercise = useExercise(card.key);
  const model = exercise?.characters?.[0];
  const word = subject?.kind === 'kanji' ? leadWordOf(subject.kanji) : null;
  return (
    <View style={styles.front}>
      <AppText variant="lead" bold centered maxScale={MAX_SCALE} numberOfLines={1}>
        {meaningOf(shown)}
      </AppText>
      {word && (
        <AppText color="muted" centered maxScale={MAX_SCALE} numberOfLines={1}>
          {`${word.headword.split(card.key).join('＿')}（${word.reading}）${word.meaning}`}
        </AppText>
      )}
      {model && <Pad model={model} />}
      {exercise && !model && (
        <AppText centered style={styles.onPaper}>
          This dictionary has no strokes for it. Write it on paper, and compare.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flex: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  onPaper: { marginVertical: 'auto' },
});
